import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { WEEKDAYS } from '@/utils/calendarDate';
import { toggleItem } from '@/utils/toggleItem';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface WeekdayFieldProps extends FieldProps {
  /** In ascending order. 0 is Sunday. */
  value: readonly number[];
  onChange(value: number[]): void;
}

export function WeekdayField({ value, onChange, ...fieldProps }: WeekdayFieldProps): ReactNode {
  const { colors } = useTheme();
  const { formatWeekday } = useTranslation();
  return (
    <Field {...fieldProps}>
      <View style={styles.week}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              label={formatWeekday(weekday, 'weekday')}
              onPress={() => onChange(toggleItem(value, weekday).sort())}
              style={styles.target}
            >
              <View style={[styles.day, { backgroundColor: isSelected ? colors.primaryFill : colors.fill }]}>
                <Text
                  size="micro"
                  weight={isSelected ? 'bold' : 'semibold'}
                  color={isSelected ? 'onAccent' : 'textSecondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                >
                  {formatWeekday(weekday, 'weekdayShort')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // On a 360-point screen, seven touch targets overflow into a card's padding on both sides.
  week: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -2 },
  target: { flex: 1, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 2 },
  day: { height: MIN_TOUCH_SIZE, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
});
