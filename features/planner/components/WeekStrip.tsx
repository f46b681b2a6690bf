import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, spacing, type ColorName } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useRecordKeys } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { includesKey } from '@/services/storage/sortedKeys';
import { addCalendarDays, WEEKDAYS, type CalendarDate } from '@/utils/calendarDate';
import { blockDayCollection } from '../block';
import { listWeekDates } from '../listWeekDates';

const SWIPE_DISTANCE = 24;

interface WeekStripProps {
  date: CalendarDate;
  onDateChange(date: CalendarDate): void;
}

/** The week of `date`, with a dot on each day that has blocks. A swipe moves by a week. */
export function WeekStrip({ date, onDateChange }: WeekStripProps): ReactNode {
  const { colors } = useTheme();
  const { t, formatDate, language } = useTranslation();
  const today = useToday();
  const plannedDates = useRecordKeys(blockDayCollection);
  const weekDates = listWeekDates(date);
  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }) =>
      onDateChange(addCalendarDays(date, -Math.sign(translationX) * WEEKDAYS.length)),
    );

  function renderDay(weekDate: CalendarDate): ReactNode {
    const isSelected = weekDate === date;
    const hasBlocks = includesKey(plannedDates, weekDate);
    const unselectedColor: ColorName = weekDate === today ? 'primary' : 'text';
    const color = isSelected ? 'onAccent' : unselectedColor;
    const label = formatDate(weekDate, 'long');
    return (
      <Touchable
        key={weekDate}
        role="radio"
        aria-checked={isSelected}
        label={hasBlocks ? `${label}, ${t('planner.day.hasBlocks')}` : label}
        onPress={() => onDateChange(weekDate)}
        style={[
          styles.day,
          weekDate === today && { backgroundColor: colors.primaryTint },
          isSelected && { backgroundColor: colors.primaryFill },
        ]}
      >
        <Text size="micro" weight="semibold" color={color} numberOfLines={1}>
          {formatDate(weekDate, language === 'hi' ? 'weekdayShort' : 'weekdayNarrow')}
        </Text>
        <Text weight="bold" color={color}>
          {Number(weekDate.slice(8))}
        </Text>
        <View
          style={[
            styles.dot,
            hasBlocks && { backgroundColor: isSelected ? colors.onAccent : colors.highlight },
          ]}
        />
      </Touchable>
    );
  }

  return (
    <GestureDetector gesture={swipe}>
      <View role="radiogroup" collapsable={false} style={styles.week}>
        {weekDates.map(renderDay)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, alignItems: 'center', borderRadius: radius.button, paddingVertical: spacing.xs + 1 },
  dot: { width: 4, height: 4, borderRadius: radius.full },
});
