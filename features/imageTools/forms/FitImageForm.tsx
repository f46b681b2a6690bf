import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import { ImageFormatField } from '@/features/tools/forms/ImageFormatField';
import type { OptionsFormProps } from '@/features/tools/forms/OptionsForm';
import { readInitialOptions } from '@/features/tools/forms/readInitialOptions';
import { useForm } from '@/hooks/useForm';
import { useTranslation } from '@/hooks/useTranslation';
import { getCenteredCropBox, isWithinDimensionLimits } from '@/services/image/imageGeometry';
import type { CropBox } from '@/services/interfaces/ImageCodec';
import { fitImageSchema } from '@/services/tools/optionSchemas';
import { parseNumber } from '@/utils/parseNumber';
import { CropEditor } from '../components/CropEditor';
import { DimensionFields, SizeLimitFields } from '../components/SizeFields';
import { clampCropBox } from '../cropGeometry';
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
    inputs.length === 1 && imageSize && aspectRatio
      ? clampCropBox(selectedBox ?? getCenteredCropBox(imageSize, aspectRatio), imageSize)
      : undefined;

  useImperativeHandle(ref, () => ({
    getOptions() {
      const validRequirements = form.validate();
      return validRequirements && { ...validRequirements, outputFormat, cropBox };
    },
  }));

  return (
    <>
      <Card>
        <Field label={t('imageTools.fit.presetLabel')} hint={t('imageTools.fit.presetHint')}>
          <ChoiceChips
            choices={FIT_PRESET_IDS.map((value) => ({ value, label: t(`imageTools.fit.presets.${value}`) }))}
            value={findFitPreset(requirements)}
            onChange={(presetId) => form.setValues(formatRequirements(FIT_PRESETS[presetId]))}
          />
        </Field>
        <DimensionFields values={form.values} errors={form.errors} onChange={form.setValues} />
        <SizeLimitFields values={form.values} errors={form.errors} onChange={form.setValues} />
        <ImageFormatField value={outputFormat} onChange={setOutputFormat} />
      </Card>
      {imageSize && cropBox && (
        <>
          <SectionTitle title={t('imageTools.fit.cropTitle')} />
          <CropEditor
            path={path}
            imageSize={imageSize}
            cropBox={cropBox}
            aspectRatio={aspectRatio}
            onChange={(nextBox) => setSelection({ path, aspectRatio, cropBox: nextBox })}
          />
        </>
      )}
      {inputs.length > 1 && aspectRatio !== undefined && <Notice message={t('imageTools.fit.batchHint')} />}
    </>
  );
}
