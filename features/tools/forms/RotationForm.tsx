import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useTranslation } from '@/hooks/useTranslation';
import { ANGLES_DEGREES, rotationSchema } from '@/services/tools/optionSchemas';
import { InputPreview } from './InputPreview';
import type { OptionsFormProps } from './OptionsForm';
import { readInitialOptions } from './readInitialOptions';
import { useOptionsForm } from './useOptionsForm';

const CHOICES = ANGLES_DEGREES.map((value) => ({ value, label: `${value}°` }));

/** Serves PDFs and images. */
export function RotationForm({ inputs: [input], initialOptions, ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useOptionsForm(
    ref,
    rotationSchema,
    readInitialOptions(rotationSchema, initialOptions),
  );
  return (
    <>
      <InputPreview input={input} angleDegrees={values.angleDegrees} />
      <Card>
        <Field label={t('tools.rotation.label')}>
          <SegmentedControl
            choices={CHOICES}
            value={values.angleDegrees}
            onChange={(angleDegrees) => setValues({ angleDegrees })}
          />
        </Field>
      </Card>
    </>
  );
}
