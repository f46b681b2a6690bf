import type { ReactNode } from 'react';
import { PromptDialog } from '@/components/PromptDialog';
import { useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import type { InputSource } from '../inputs/InputFile';
import { inspectInput } from '../inputs/inspectInput';
import { translateJobFailure } from '../translateJobFailure';

interface PasswordPromptProps {
  file: InputSource;
  /** Receives a password that opens the file, and must close the prompt. */
  onUnlock(password: string): void | Promise<void>;
  onClose(): void;
}

export function PasswordPrompt({ file, onUnlock, onClose }: PasswordPromptProps): ReactNode {
  const services = useServices();
  const translation = useTranslation();
  const { t } = translation;

  async function submitPassword(password: string): Promise<string | void> {
    if (password === '') return t('tools.password.missing');
    const { name, path } = file;
    const { failure } = await inspectInput(services, {
      id: path,
      name,
      path,
      kind: 'pdf',
      sizeBytes: 0,
      password,
    });
    return failure ? translateJobFailure(translation, failure) : onUnlock(password);
  }

  return (
    <PromptDialog
      title={t('tools.password.title')}
      message={t('tools.password.message', { name: file.name })}
      label={t('tools.password.label')}
      submitLabel={t('tools.password.submit')}
      inputProps={{ secureTextEntry: true }}
      onSubmit={submitPassword}
      onClose={onClose}
    />
  );
}
