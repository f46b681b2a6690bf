import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CompressionLevelCards } from '@/features/tools/forms/CompressionLevelCards';
import type { OptionsFormProps } from '@/features/tools/forms/OptionsForm';
import { readInitialOptions } from '@/features/tools/forms/readInitialOptions';
import { useForm } from '@/hooks/useForm';
import { useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { detectFileFormat } from '@/services/files/fileFormats';
import type { ImageFormat } from '@/services/interfaces/ImageCodec';
import { compressImageSchema } from '@/services/tools/optionSchemas';
import { SizeLimitFields } from '../components/SizeFields';
import { formatFieldNumber, sizeLimitFormSchema } from '../formSchemas';

const COMMON_LIMITS_KB = ['50', '100', '200', '500'];
const DEFAULT_LIMIT_KB = 100;

export function CompressImageForm({ inputs, initialOptions, ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const options = readInitialOptions(compressImageSchema, initialOptions);
  const [hasSizeLimit, setHasSizeLimit] = useState(options.maxSizeKb !== undefined);
  const [compressionLevel, setCompressionLevel] = useState(options.compressionLevel);
  const [outputFormat, setOutputFormat] = useState(options.outputFormat);
  const form = useForm(sizeLimitFormSchema, {
    minSizeKb: formatFieldNumber(options.minSizeKb),
    maxSizeKb: formatFieldNumber(options.maxSizeKb ?? DEFAULT_LIMIT_KB),
  });
  const hasPngInput = inputs.some(({ path }) => detectFileFormat(fileStore, path) === 'png');

  useImperativeHandle(ref, () => ({
    getOptions() {
      const target = hasSizeLimit ? form.validate() : { compressionLevel };
      return target && { ...target, outputFormat };
    },
  }));

  return (
    <>
      <SegmentedControl
        choices={[
          { value: false, label: t('tools.compress.byLevel') },
          { value: true, label: t('tools.compress.bySize') },
        ]}
        value={hasSizeLimit}
        onChange={setHasSizeLimit}
      />
      {hasPngInput && !outputFormat && (
        <Notice
          message={t('imageTools.compress.pngHint')}
          action={{ label: t('imageTools.compress.useJpg'), onPress: () => setOutputFormat('jpg') }}
        />
      )}
      {hasSizeLimit ? (
        <Card>
          <SizeLimitFields values={form.values} errors={form.errors} onChange={form.setValues} />
          <Field label={t('imageTools.compress.commonLimits')} hint={t('imageTools.compress.sizeHint')}>
            <ChoiceChips
              choices={COMMON_LIMITS_KB.map((value) => ({ value, label: `${value} KB` }))}
              value={form.values.maxSizeKb}
              onChange={(maxSizeKb) => form.setValues({ maxSizeKb })}
            />
          </Field>
        </Card>
      ) : (
        <CompressionLevelCards value={compressionLevel} onChange={setCompressionLevel} />
      )}
      <Card>
        <Field label={t('imageTools.compress.saveAs')}>
          <ChoiceChips<ImageFormat | undefined>
            choices={[
              { value: undefined, label: t('imageTools.compress.sameFormat') },
              { value: 'jpg', label: 'JPG' },
              { value: 'webp', label: 'WEBP' },
            ]}
            value={outputFormat}
            onChange={setOutputFormat}
          />
        </Field>
      </Card>
    </>
  );
}
