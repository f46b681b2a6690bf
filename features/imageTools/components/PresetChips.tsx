import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, type ChoiceProps } from '@/components/Chip';
import { spacing } from '@/constants/theme';

/** One scrolling line of chips, which leaves a small screen to the crop editor below it. */
export function PresetChips<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches the edges of the screen, where a cut-off chip shows that the line scrolls.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
