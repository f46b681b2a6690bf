import type { Translate, TranslationKey } from '@/locales/translate';
import { showToast } from './Toast';

export function showUndoToast(t: Translate, messageKey: TranslationKey, undoChange: () => unknown): void {
  showToast({
    message: t(messageKey),
    tone: 'success',
    action: { label: t('common.undo'), onPress: undoChange },
  });
}
