import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { Dialog } from './Dialog';

interface UnsavedChangesGuard {
  /** Must be rendered by the screen. */
  discardDialog: ReactNode;
  /** Goes back without asking, as after a save. */
  leaveScreen(): void;
}

/** Asks before the back button or gesture drops unsaved changes. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLeavingRef = useRef(false);
  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  const closeDialog = (): void => setBlockedAction(undefined);
  return {
    leaveScreen() {
      if (isLeavingRef.current) return;
      isLeavingRef.current = true;
      navigation.goBack();
    },
    discardDialog: blockedAction && (
      <Dialog
        title={t('common.unsaved.title')}
        message={t('common.unsaved.message')}
        cancelLabel={t('common.unsaved.keepEditing')}
        onClose={closeDialog}
        actions={[
          {
            label: t('common.discard'),
            variant: 'danger',
            onPress: () => navigation.dispatch(blockedAction),
          },
        ]}
      />
    ),
  };
}
