import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import type { OptionsFormProps } from '@/features/tools/forms/OptionsForm';
import { readInitialOptions } from '@/features/tools/forms/readInitialOptions';
import { useOptionsForm } from '@/features/tools/forms/useOptionsForm';
import { useTranslation } from '@/hooks/useTranslation';
import { completeSize } from '@/services/image/imageGeometry';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import { resizeImageSchema } from '@/services/tools/optionSchemas';
import { parseNumber } from '@/utils/parseNumber';
import { ResizePreview } from '../components/ResizePreview';
import { DimensionFields } from '../components/SizeFields';
import { createResizeFormSchema, formatFieldNumber } from '../formSchemas';

const SCALE_PERCENTS = [25, 50, 75, 100];
const BATCH_WIDTHS_PX = [640, 1080, 1920];
const DEFAULT_BATCH_WIDTH_PX = 1080;

type DimensionTexts = Record<keyof ImageSize, string>;

const EMPTY_TEXTS: DimensionTexts = { widthPx: '', heightPx: '' };

function parseDimension(text: string): number | undefined {
  const value = parseNumber(text);
  return value && value > 0 ? value : undefined;
}

function getOutputSize(texts: DimensionTexts, imageSize: ImageSize): ImageSize {
  return completeSize(imageSize, {
    widthPx: parseDimension(texts.widthPx),
    heightPx: parseDimension(texts.heightPx),
  });
}

/** Fills the empty one of the two fields from the aspect ratio. */
function completeTexts(texts: DimensionTexts, imageSize: ImageSize | undefined): DimensionTexts {
  if (!imageSize || !Object.values(texts).some(parseDimension)) return texts;
  const { widthPx, heightPx } = getOutputSize(texts, imageSize);
  return { widthPx: texts.widthPx || String(widthPx), heightPx: texts.heightPx || String(heightPx) };
}

/** While the aspect ratio is locked, the form holds only the dimension that was typed last. */
export function ResizeImageForm({ inputs, initialOptions, ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  // The images of a batch have different aspect ratios, so no derived dimension can be shown.
  const imageSize = inputs.length === 1 ? inputs[0].imageSize : undefined;
  const { widthPx, heightPx } = readInitialOptions(resizeImageSchema, initialOptions);
  const defaultWidthPx = heightPx ? undefined : (imageSize?.widthPx ?? DEFAULT_BATCH_WIDTH_PX);
  const form = useOptionsForm(ref, createResizeFormSchema(inputs), {
    widthPx: formatFieldNumber(widthPx ?? defaultWidthPx),
    heightPx: formatFieldNumber(heightPx),
  });
  const [isLocked, setIsLocked] = useState(!(widthPx && heightPx));

  const texts = isLocked ? completeTexts(form.values, imageSize) : form.values;
  const shortcuts = imageSize
    ? SCALE_PERCENTS.map((percent) => ({
        label: `${percent}%`,
        text: String(Math.round((imageSize.widthPx * percent) / 100)),
      }))
    : BATCH_WIDTHS_PX.map((width) => ({ label: `${width} px`, text: String(width) }));

  function lockToWidth(widthText: string): void {
    setIsLocked(true);
    form.setValues({ widthPx: widthText, heightPx: widthText ? '' : texts.heightPx });
  }

  function unlockAspectRatio(): void {
    setIsLocked(false);
    form.setValues(texts);
  }

  return (
    <>
      {imageSize && (
        <ResizePreview
          path={inputs[0].path}
          imageSize={imageSize}
          outputSize={getOutputSize(form.values, imageSize)}
        />
      )}
      <Card>
        <DimensionFields
          values={texts}
          errors={form.errors}
          onChange={(changes) => form.setValues(isLocked ? { ...EMPTY_TEXTS, ...changes } : changes)}
        />
        <ChipRow>
          {shortcuts.map(({ label, text }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={isLocked && texts.widthPx === text}
              onPress={() => lockToWidth(text)}
            />
          ))}
        </ChipRow>
        <SwitchRow
          title={t('imageTools.resize.lock')}
          subtitle={t(isLocked ? 'imageTools.resize.lockedHint' : 'imageTools.resize.unlockedHint')}
          leading={<Icon name={isLocked ? 'link-variant' : 'link-variant-off'} color="primary" />}
          isOn={isLocked}
          onChange={(isOn) => (isOn ? lockToWidth(texts.widthPx) : unlockAspectRatio())}
        />
      </Card>
      {!imageSize && isLocked && <Notice message={t('imageTools.resize.batchHint')} />}
    </>
  );
}
