import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

function useCardStyle(): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [styles.card, { backgroundColor: colors.card, borderColor: colors.border }];
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useCardStyle(), style]} />;
}

/** A card that is one touch target. It must not contain another. */
export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  return <Touchable {...props} style={[useCardStyle(), style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: 14, gap: spacing.md },
});
