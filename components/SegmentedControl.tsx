import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ChoiceProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.card, boxShadow: `0 1px 3px ${colors.shadow}` };
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.fill }]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                size="caption"
                weight="semibold"
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
              >
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.md },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    borderRadius: radius.md - 2,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
