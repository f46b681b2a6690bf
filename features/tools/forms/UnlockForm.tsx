import type { ReactNode } from 'react';
import { object, string } from 'yup';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PasswordField } from '@/components/PasswordField';
import { useTranslation } from '@/hooks/useTranslation';
import { createMessage } from '@/locales/translate';
import type { OptionsFormProps } from './OptionsForm';
import { useOptionsForm } from './useOptionsForm';

const optionalSchema = object({ password: string() });
const requiredSchema = object({ password: string().required(createMessage('tools.password.missing')) });

export function UnlockForm({ inputs, ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const isRequired = inputs.some((input) => input.requiresPassword);
  const { values, errors, setValues } = useOptionsForm(ref, isRequired ? requiredSchema : optionalSchema, {
    password: '',
  });
  if (!inputs.some((input) => input.isEncrypted)) return <Notice message={t('tools.errors.notEncrypted')} />;
  return (
    <Card>
      <PasswordField
        label={t('tools.password.label')}
        hint={isRequired ? undefined : t('tools.unlock.optionalHint')}
        value={values.password}
        error={errors.password}
        onChangeText={(password) => setValues({ password })}
      />
    </Card>
  );
}
