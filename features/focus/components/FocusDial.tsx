import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { fontSize } from '@/constants/theme';

// A countdown with hours has two more characters than the ring holds at the timer size.
const MAX_FULL_SIZE_LENGTH = 5;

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
          style={[styles.value, value.length > MAX_FULL_SIZE_LENGTH && styles.longValue]}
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
  value: { fontVariant: ['tabular-nums'], letterSpacing: -1, lineHeight: 68 },
  longValue: { fontSize: fontSize.timer * 0.8 },
});
