import { useImperativeHandle, useState, type ReactNode } from 'react';
import { OptionCard } from '@/components/OptionCard';
import { SectionTitle } from '@/components/SectionTitle';
import type { OptionsFormProps } from '@/features/tools/forms/OptionsForm';
import { readInitialOptions } from '@/features/tools/forms/readInitialOptions';
import { useTranslation } from '@/hooks/useTranslation';
import { convertImageSchema, IMAGE_FORMATS } from '@/services/tools/optionSchemas';

export function ConvertImageForm({ initialOptions, ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const [outputFormat, setOutputFormat] = useState(
    readInitialOptions(convertImageSchema, initialOptions).outputFormat,
  );
  useImperativeHandle(ref, () => ({ getOptions: () => ({ outputFormat }) }));
  return (
    <>
      <SectionTitle title={t('imageTools.convert.title')} />
      {IMAGE_FORMATS.map((format) => (
        <OptionCard
          key={format}
          title={format.toUpperCase()}
          subtitle={t(`imageTools.convert.${format}`)}
          isSelected={format === outputFormat}
          onPress={() => setOutputFormat(format)}
        />
      ))}
    </>
  );
}
