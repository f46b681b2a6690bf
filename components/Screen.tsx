import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { Header, type HeaderProps } from './Header';

/** A bar that every screen shows below its header, such as the running focus session. */
export const ScreenBannerContext = createContext<ReactNode>(null);
export const HasFooterContext = createContext(false);

export interface ScreenFrameProps extends HeaderProps {
  /** Stays below the header while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. `children` fill it: a `ScrollContent`, or a list with `useContentPadding`. */
export function Screen({ toolbar, footer, children, ...headerProps }: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={{ paddingTop: insets.top }}>
        <Header {...headerProps} />
      </View>
      {use(ScreenBannerContext)}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <HasFooterContext value={Boolean(footer)}>
        <View style={styles.fill}>{children}</View>
      </HasFooterContext>
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: isKeyboardVisible ? spacing.sm : bottomInset + spacing.xs },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
});
