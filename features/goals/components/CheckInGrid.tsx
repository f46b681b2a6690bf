import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { addCalendarDays, listCalendarDates, type CalendarDate } from '@/utils/calendarDate';
import type { Goal } from '../goal';
import { GOAL_APPEARANCE } from '../goalAppearance';
import { hasCheckInOnDate, RECENT_DAY_COUNT } from '../goalRules';

const COLUMN_COUNT = 15;
const ROW_COUNT = RECENT_DAY_COUNT / COLUMN_COUNT;

/** One square for each recent day, in reading order and ending with today. */
export function CheckInGrid({ goal, today }: { goal: Goal; today: CalendarDate }): ReactNode {
  const { colors } = useTheme();
  const { accent } = GOAL_APPEARANCE[goal.type];
  const rowStartDates = Array.from({ length: ROW_COUNT }, (_, rowIndex) =>
    addCalendarDays(today, 1 - RECENT_DAY_COUNT + rowIndex * COLUMN_COUNT),
  );
  return (
    <View aria-hidden style={styles.grid}>
      {rowStartDates.map((startDate) => (
        <Row key={startDate} gap="xs">
          {listCalendarDates(startDate, COLUMN_COUNT).map((date) => {
            const fill = hasCheckInOnDate(goal, date) ? accent : colors.fill;
            const cellColors = { backgroundColor: fill, borderColor: date === today ? accent : fill };
            return <View key={date} style={[styles.cell, cellColors]} />;
          })}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  cell: { flex: 1, height: 17, borderRadius: 5, borderWidth: 2 },
});
