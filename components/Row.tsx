import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
}

/** Lays its children out horizontally, centred vertically. */
export function Row({ gap = 'md', style, ...props }: RowProps): ReactNode {
  return <View {...props} style={[styles.row, { gap: spacing[gap] }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
