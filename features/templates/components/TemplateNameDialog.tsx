import type { ReactNode } from 'react';
import { PromptDialog } from '@/components/PromptDialog';
import { useTranslation } from '@/hooks/useTranslation';
import { MAX_TEMPLATE_NAME_LENGTH } from '../template';

interface TemplateNameDialogProps {
  title: string;
  initialName?: string;
  onSubmit(name: string): void;
  /** Called after a valid name is submitted too. */
  onClose(): void;
}

export function TemplateNameDialog({
  title,
  initialName,
  onSubmit,
  onClose,
}: TemplateNameDialogProps): ReactNode {
  const { t } = useTranslation();

  function submitName(text: string): string | void {
    const name = text.trim();
    if (name === '') return t('planner.templates.nameRequired');
    if (name.length > MAX_TEMPLATE_NAME_LENGTH)
      return t('planner.editor.tooLong', { count: MAX_TEMPLATE_NAME_LENGTH });
    onClose();
    onSubmit(name);
  }

  return (
    <PromptDialog
      title={title}
      label={t('planner.templates.name')}
      submitLabel={t('common.save')}
      initialText={initialName}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
