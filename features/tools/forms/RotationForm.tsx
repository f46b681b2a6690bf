import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useTranslation } from '@/hooks/useTranslation';
import { rotationSchema } from '@/services/tools/optionSchemas';
import { InputPreview } from './InputPreview';
import type { OptionsFormProps } from './OptionsForm';
import { readInitialOptions } from './readInitialOptions';
import { useOptionsForm } from './useOptionsForm';

const ANGLES = [
  { name: 'right', angleDegrees: 90 },
  { name: 'half', angleDegrees: 180 },
  { name: 'left', angleDegrees: 270 },
] as const;

/** Serves PDFs and images. */
export function RotationForm({ inputs: [input], initialOptions, ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useOptionsForm(
    ref,
    rotationSchema,
    readInitialOptions(rotationSchema, initialOptions),
  );
  const choices = ANGLES.map(({ name, angleDegrees }) => ({
    value: angleDegrees,
    label: t(`tools.rotation.angles.${name}`),
  }));
  return (
    <>
      <InputPreview input={input} angleDegrees={values.angleDegrees} />
      <Card>
        <Field label={t('tools.rotation.label')}>
          <SegmentedControl
            choices={choices}
            value={values.angleDegrees}
            onChange={(angleDegrees) => setValues({ angleDegrees })}
          />
        </Field>
      </Card>
    </>
  );
}
