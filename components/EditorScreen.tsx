import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from './Button';
import { FormContent } from './FormContent';
import type { HeaderAction } from './HeaderButton';
import { Screen } from './Screen';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  saveLabel?: string;
  isDirty: boolean;
  /** Resolves to false to stay on the screen, as when a field is invalid. */
  onSave(): Promise<boolean>;
  /** Adds a header button, after which the screen closes. */
  onDelete?(): void;
  children: ReactNode;
}

/** A form with a Save button that asks before dropping unsaved changes. */
export function EditorScreen({
  saveLabel,
  isDirty,
  onSave,
  onDelete,
  children,
  ...titles
}: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(isDirty);
  const [isSaving, setIsSaving] = useState(false);

  async function saveAndLeave(): Promise<void> {
    setIsSaving(true);
    if (await onSave()) leaveScreen();
    else setIsSaving(false);
  }

  const deleteAction: HeaderAction = {
    icon: 'trash-can-outline',
    label: t('common.delete'),
    onPress() {
      leaveScreen();
      onDelete?.();
    },
  };

  return (
    <Screen
      {...titles}
      actions={onDelete && [deleteAction]}
      footer={<Button label={saveLabel ?? t('common.save')} isBusy={isSaving} onPress={saveAndLeave} />}
    >
      <FormContent>{children}</FormContent>
      {discardDialog}
    </Screen>
  );
}
