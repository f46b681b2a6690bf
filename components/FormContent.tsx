import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { spacing } from '@/constants/theme';
import { useContentPadding } from './ScrollContent';

// The height of a footer with one button, plus a field's error line.
const KEYBOARD_CLEARANCE = 112;

interface FormContentProps {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A `ScrollContent` that keeps the focused field above the keyboard and the footer. */
export function FormContent({ children, ref }: FormContentProps): ReactNode {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      ref={ref}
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
