import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { ImageFormatField } from '@/features/tools/forms/ImageFormatField';
import type { OptionsFormProps } from '@/features/tools/forms/OptionsForm';
import { readInitialOptions } from '@/features/tools/forms/readInitialOptions';
import { useForm } from '@/hooks/useForm';
import { useTranslation } from '@/hooks/useTranslation';
import { getCenteredCropBox, isWithinDimensionLimits } from '@/services/image/imageGeometry';
import type { CropBox, ImageSize } from '@/services/interfaces/ImageCodec';
import { fitImageSchema } from '@/services/tools/optionSchemas';
import { parseNumber } from '@/utils/parseNumber';
import { CropEditor } from '../components/CropEditor';
import { PresetChips } from '../components/PresetChips';
import { DimensionFields, SizeLimitFields } from '../components/SizeFields';
import { clampCropBox, getFullCropBox } from '../cropGeometry';
import { findFitPreset, FIT_PRESET_IDS, FIT_PRESETS, type FitRequirements } from '../fitPresets';
import { createFitFormSchema, formatFieldNumber } from '../formSchemas';

type FitTexts = Record<keyof FitRequirements, string>;

/** A box that the user positioned. It applies only while the image and the aspect ratio stay the same. */
interface CropSelection {
  path: string;
  aspectRatio: number | undefined;
  cropBox: CropBox;
}

function formatRequirements({ widthPx, heightPx, minSizeKb, maxSizeKb }: FitRequirements): FitTexts {
  return {
    widthPx: formatFieldNumber(widthPx),
    heightPx: formatFieldNumber(heightPx),
    minSizeKb: formatFieldNumber(minSizeKb),
    maxSizeKb: formatFieldNumber(maxSizeKb),
  };
}

function parseRequirements({ widthPx, heightPx, minSizeKb, maxSizeKb }: FitTexts): FitRequirements {
  return {
    widthPx: parseNumber(widthPx),
    heightPx: parseNumber(heightPx),
    minSizeKb: parseNumber(minSizeKb),
    maxSizeKb: parseNumber(maxSizeKb),
  };
}

function getAspectRatio({ widthPx, heightPx }: FitRequirements): number | undefined {
  return widthPx && heightPx && isWithinDimensionLimits({ widthPx, heightPx })
    ? widthPx / heightPx
    : undefined;
}

/** Returns, for example, "200 × 230 px · 20–50 KB", or undefined while the dimensions are open. */
function describeRequirements(requirements: FitRequirements): string | undefined {
  const { widthPx, heightPx, minSizeKb, maxSizeKb } = requirements;
  if (!getAspectRatio(requirements)) return undefined;
  const dimensions = `${widthPx} × ${heightPx} px`;
  return maxSizeKb ? `${dimensions} · ${minSizeKb || 0}–${maxSizeKb} KB` : dimensions;
}

function getCropBox(imageSize: ImageSize, aspectRatio: number | undefined, selectedBox?: CropBox): CropBox {
  if (selectedBox) return clampCropBox(selectedBox, imageSize);
  return aspectRatio ? getCenteredCropBox(imageSize, aspectRatio) : getFullCropBox(imageSize);
}

export function FitImageForm({ inputs, initialOptions, ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const [{ path, imageSize }] = inputs;
  const options = readInitialOptions(fitImageSchema, initialOptions);
  const initialTexts = formatRequirements(options);
  const hasInitialValue = Object.values(initialTexts).some(Boolean);
  const form = useForm(
    createFitFormSchema(inputs),
    hasInitialValue ? initialTexts : formatRequirements(FIT_PRESETS.photo),
  );
  const [outputFormat, setOutputFormat] = useState(options.outputFormat);
  const [selection, setSelection] = useState<CropSelection | undefined>(
    options.cropBox && { path, aspectRatio: getAspectRatio(options), cropBox: options.cropBox },
  );

  const requirements = parseRequirements(form.values);
  const aspectRatio = getAspectRatio(requirements);
  const selectedBox =
    selection?.path === path && selection.aspectRatio === aspectRatio ? selection.cropBox : undefined;
  const cropBox =
    inputs.length === 1 && imageSize ? getCropBox(imageSize, aspectRatio, selectedBox) : undefined;

  useImperativeHandle(ref, () => ({
    getOptions() {
      const validRequirements = form.validate();
      return validRequirements && { ...validRequirements, outputFormat, cropBox };
    },
  }));

  return (
    <>
      <PresetChips
        label={t('imageTools.fit.presetLabel')}
        choices={FIT_PRESET_IDS.map((value) => ({ value, label: t(`imageTools.fit.presets.${value}`) }))}
        value={findFitPreset(requirements)}
        onChange={(presetId) => form.setValues(formatRequirements(FIT_PRESETS[presetId]))}
      />
      {imageSize && cropBox && (
        <CropEditor
          path={path}
          imageSize={imageSize}
          cropBox={cropBox}
          aspectRatio={aspectRatio}
          sizeLabel={describeRequirements(requirements)}
          onChange={(nextBox) => setSelection({ path, aspectRatio, cropBox: nextBox })}
        />
      )}
      {inputs.length > 1 && <Notice message={t('imageTools.fit.batchHint')} />}
      <Card>
        <Text size="caption" color="textSecondary">
          {t('imageTools.fit.presetHint')}
        </Text>
        <DimensionFields values={form.values} errors={form.errors} onChange={form.setValues} />
        <SizeLimitFields values={form.values} errors={form.errors} onChange={form.setValues} />
        <ImageFormatField value={outputFormat} onChange={setOutputFormat} />
      </Card>
    </>
  );
}
