import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '@/constants/theme';
import { useContentPadding } from './ScrollContent';

// The height of a footer with one button, plus a field's error line.
const KEYBOARD_CLEARANCE = 112;

/** A `ScrollContent` that keeps the focused field above the keyboard and the footer. */
export function FormContent({ children }: { children: ReactNode }): ReactNode {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
