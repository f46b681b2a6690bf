import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { radius, spacing, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { FLOATING_BUTTON_SIZE } from './FloatingButton';
import { Notice, type NoticeProps } from './Notice';

const DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Shows a short message. Pass `action` to offer Undo. */
export function showToast(notice: NoticeProps): void {
  const isLong = notice.action !== undefined || notice.tone === 'danger';
  Toast.show({ type: 'notice', props: notice, visibilityTime: isLong ? LONG_DURATION_MS : DURATION_MS });
  AccessibilityInfo.announceForAccessibility(notice.message);
}

function ToastNotice({ props: notice, isVisible, hide }: ToastConfigParams<NoticeProps>): ReactNode {
  const { colors } = useTheme();
  const action = notice.action && {
    label: notice.action.label,
    onPress() {
      hide();
      notice.action?.onPress();
    },
  };
  // The library keeps a hidden toast mounted off screen, where a screen reader would still reach it.
  return (
    <View aria-hidden={!isVisible} style={[styles.container, !isVisible && styles.leaving]}>
      <View style={[styles.toast, { borderColor: colors.border, boxShadow: `0 6px 20px ${colors.shadow}` }]}>
        <Notice {...notice} action={action} />
      </View>
    </View>
  );
}

const TOAST_CONFIG = {
  notice: (params: ToastConfigParams<NoticeProps>) => <ToastNotice {...params} />,
};

export function ToastHost(): ReactNode {
  const barHeight = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + spacing.sm;
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window does not resize for it.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottomOffset = Math.max(barHeight, keyboardHeight) + FLOATING_BUTTON_SIZE + spacing.xl;
  return <Toast config={TOAST_CONFIG} type="notice" position="bottom" bottomOffset={bottomOffset} />;
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
  // A toast slides out over the tab bar and the footer, and must not take their presses.
  leaving: { pointerEvents: 'none' },
  toast: { borderRadius: radius.button + 1, borderWidth: 1 },
});
