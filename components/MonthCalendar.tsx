import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import {
  getWeekday,
  listCalendarDates,
  toCalendarDate,
  toInstant,
  WEEKDAYS,
  type CalendarDate,
} from '@/utils/calendarDate';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MonthCalendarProps {
  /** The first day of the month shown. */
  month: CalendarDate;
  onMonthChange(month: CalendarDate): void;
  markedDates: ReadonlySet<string>;
  /** What a mark means, for screen readers. */
  markLabel: string;
  /** A `palette` colour that fills marked days. Without it they get a dot. */
  markAccent?: string;
  maximumDate?: CalendarDate;
  onDatePress(date: CalendarDate): void;
}

export function MonthCalendar({ month, onMonthChange, ...dayProps }: MonthCalendarProps): ReactNode {
  const { t, formatDate, formatWeekday } = useTranslation();
  const today = useToday();
  const moveMonth = (monthCount: number): void =>
    onMonthChange(toCalendarDate(addMonths(toInstant(month), monthCount)));
  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-left"
          color="text"
          label={t('common.previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <Text role="heading" size="heading" weight="semibold" align="center" style={styles.title}>
          {formatDate(month, 'month')}
        </Text>
        <IconButton
          icon="chevron-right"
          color="text"
          label={t('common.nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <View aria-hidden style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            size="micro"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            style={styles.column}
          >
            {formatWeekday(weekday, 'weekdayShort')}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${getWeekday(month) * COLUMN_PERCENT}%` }} />
        {listCalendarDates(month, getDaysInMonth(toInstant(month))).map((date) => (
          <DayCell key={date} {...dayProps} date={date} isToday={date === today} />
        ))}
      </View>
    </Card>
  );
}

type DayCellProps = Omit<MonthCalendarProps, 'month' | 'onMonthChange'> & {
  date: CalendarDate;
  isToday: boolean;
};

function DayCell({
  date,
  isToday,
  markedDates,
  markLabel,
  markAccent,
  maximumDate,
  onDatePress,
}: DayCellProps): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useTranslation();
  const isMarked = markedDates.has(date);
  const dateLabel = formatDate(date, 'long');
  const isFilled = markAccent ? isMarked : isToday;
  const accent = markAccent ?? colors.primaryFill;
  return (
    <Touchable
      label={isMarked ? `${dateLabel}, ${markLabel}` : dateLabel}
      disabled={maximumDate !== undefined && date > maximumDate}
      onPress={() => onDatePress(date)}
      style={[styles.column, styles.cell]}
    >
      <View style={[styles.day, isFilled && { backgroundColor: accent }, isToday && { borderColor: accent }]}>
        <Text weight={isToday || isFilled ? 'bold' : 'regular'} color={isFilled ? 'onAccent' : 'text'}>
          {Number(date.slice(8))}
        </Text>
        {isMarked && !markAccent && (
          <View style={[styles.dot, { backgroundColor: isFilled ? colors.onAccent : colors.highlight }]} />
        )}
      </View>
    </Touchable>
  );
}

// Just under 100 / 7, so that rounding never wraps the seventh column.
const COLUMN_PERCENT = 14.28;

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.xs },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: `${COLUMN_PERCENT}%` },
  cell: { minHeight: MIN_TOUCH_SIZE, padding: 2 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  dot: { position: 'absolute', bottom: 1, width: 5, height: 5, borderRadius: radius.full },
});
