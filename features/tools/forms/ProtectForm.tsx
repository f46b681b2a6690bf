import type { ReactNode } from 'react';
import { string, ref as yupRef } from 'yup';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PasswordField } from '@/components/PasswordField';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/constants/limits';
import { useTranslation } from '@/hooks/useTranslation';
import { createMessage } from '@/locales/translate';
import { protectPdfSchema } from '@/services/tools/optionSchemas';
import type { OptionsFormProps } from './OptionsForm';
import { useOptionsForm } from './useOptionsForm';

// Both names contain "password", which keeps them out of the stored job.
const formSchema = protectPdfSchema.shape({
  passwordConfirmation: string().oneOf([yupRef('newPassword')], createMessage('tools.protect.mismatch')),
});

export function ProtectForm({ ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const { values, errors, setValues } = useOptionsForm(ref, formSchema, {
    newPassword: '',
    passwordConfirmation: '',
  });
  return (
    <>
      <Notice icon="key-outline" message={t('tools.protect.warning')} />
      <Card>
        <PasswordField
          label={t('tools.protect.password')}
          hint={t('tools.protect.hint', { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH })}
          value={values.newPassword}
          error={errors.newPassword}
          onChangeText={(newPassword) => setValues({ newPassword })}
        />
        <PasswordField
          label={t('tools.protect.confirmation')}
          value={values.passwordConfirmation}
          error={errors.passwordConfirmation}
          onChangeText={(passwordConfirmation) => setValues({ passwordConfirmation })}
        />
      </Card>
    </>
  );
}
