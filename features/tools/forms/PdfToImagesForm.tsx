import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useTranslation } from '@/hooks/useTranslation';
import { pdfToImagesSchema } from '@/services/tools/optionSchemas';
import { ImageFormatField } from './ImageFormatField';
import type { OptionsFormProps } from './OptionsForm';
import { readInitialOptions } from './readInitialOptions';
import { useOptionsForm } from './useOptionsForm';

const RESOLUTIONS = [
  { name: 'screen', dpi: 72 },
  { name: 'standard', dpi: 150 },
  { name: 'print', dpi: 300 },
] as const;

export function PdfToImagesForm({ initialOptions, ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useOptionsForm(
    ref,
    pdfToImagesSchema,
    readInitialOptions(pdfToImagesSchema, initialOptions),
  );
  const choices = RESOLUTIONS.map(({ name, dpi }) => ({
    value: dpi,
    label: t(`tools.convert.resolutions.${name}`),
  }));
  return (
    <Card>
      <ImageFormatField
        value={values.outputFormat}
        onChange={(outputFormat) => setValues({ outputFormat })}
      />
      <Field
        label={t('tools.convert.resolution')}
        hint={t('tools.convert.resolutionHint', { dpi: String(values.dpi) })}
      >
        <SegmentedControl<number>
          choices={choices}
          value={values.dpi}
          onChange={(dpi) => setValues({ dpi })}
        />
      </Field>
    </Card>
  );
}
