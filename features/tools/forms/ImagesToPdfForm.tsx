import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { Field } from '@/components/Field';
import { useTranslation } from '@/hooks/useTranslation';
import { imagesToPdfSchema, PAGE_SIZES } from '@/services/tools/optionSchemas';
import type { OptionsFormProps } from './OptionsForm';
import { readInitialOptions } from './readInitialOptions';
import { useOptionsForm } from './useOptionsForm';

export function ImagesToPdfForm({ initialOptions, ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useOptionsForm(
    ref,
    imagesToPdfSchema,
    readInitialOptions(imagesToPdfSchema, initialOptions),
  );
  const choices = PAGE_SIZES.map((value) => ({ value, label: t(`tools.convert.pageSizes.${value}`) }));
  return (
    <Card>
      <Field label={t('tools.convert.pageSize')}>
        <ChoiceChips
          choices={choices}
          value={values.pageSize}
          onChange={(pageSize) => setValues({ pageSize })}
        />
      </Field>
    </Card>
  );
}
