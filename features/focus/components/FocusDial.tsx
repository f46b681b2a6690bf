import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { fontSize } from '@/constants/theme';

// The font size of a one-character value that fills the dial's width, relative to the dial's size.
const FONT_SIZE_RATIO = 1.1;

interface FocusDialProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
  value: string;
  caption: string;
  /** What a screen reader announces. */
  label: string;
  isPaused?: boolean;
}

export function FocusDial({ size, progress, value, caption, label, isPaused }: FocusDialProps): ReactNode {
  const valueSize = Math.min(fontSize.timer, Math.round((size * FONT_SIZE_RATIO) / value.length));
  return (
    <View accessible role="timer" aria-label={label} style={styles.dial}>
      <ProgressRing
        progress={progress}
        size={size}
        thickness={size / 20}
        color={isPaused ? 'outline' : 'primary'}
        trackColor="border"
      >
        <Text
          size="timer"
          maxFontSizeMultiplier={1}
          color={isPaused ? 'textSecondary' : 'text'}
          style={[styles.value, { fontSize: valueSize, lineHeight: Math.round(valueSize * 1.2) }]}
        >
          {value}
        </Text>
        <Text size="caption" weight="semibold" color="textSecondary">
          {caption}
        </Text>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  value: { fontVariant: ['tabular-nums'], letterSpacing: -1 },
});
