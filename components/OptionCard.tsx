import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionCardProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isSelected: boolean;
  onPress(): void;
}

/** One of several exclusive options. */
export function OptionCard({ isSelected, onPress, ...rowProps }: OptionCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TouchableCard
      role="radio"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && [styles.selected, { borderColor: colors.primary }]]}
    >
      <ListRow {...rowProps} trailing={isSelected && <Icon name="check" color="primary" />} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs + 1, paddingHorizontal: 14 },
  // The padding gives up what the thicker border takes, so that the content does not move.
  selected: { borderWidth: 2, paddingVertical: spacing.xs, paddingHorizontal: 13 },
});
