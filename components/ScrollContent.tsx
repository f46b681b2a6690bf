import { use, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { FLOATING_BUTTON_SIZE } from './FloatingButton';
import { HasFooterContext } from './Screen';

interface ContentPadding {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
}

/** Returns the `contentContainerStyle` with which scrolling content ends clear of the bars and buttons. */
export function useContentPadding({ hasFloatingButton = false } = {}): ContentPadding {
  const bottomInset = useBottomInset();
  const barHeight = use(HasFooterContext) ? 0 : bottomInset;
  const buttonHeight = hasFloatingButton ? FLOATING_BUTTON_SIZE + spacing.md : 0;
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: barHeight + buttonHeight + spacing.lg,
  };
}

interface ScrollContentProps extends ScrollViewProps {
  hasFloatingButton?: boolean;
  ref?: Ref<ScrollView>;
}

export function ScrollContent({ hasFloatingButton, ...props }: ScrollContentProps): ReactNode {
  const padding = useContentPadding({ hasFloatingButton });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
