import type { ReactNode } from 'react';
import { SkeletonRows } from '@/components/SkeletonRows';
import { palette } from '@/constants/theme';
import { sumFocusMinutes } from '@/features/focus/focusRules';
import { useFocusHistory } from '@/features/focus/useFocusSessions';
import { blockDayCollection } from '@/features/planner/block';
import { describeCompletion } from '@/features/planner/blockText';
import { formatPercent, getAveragePercent } from '@/features/planner/completion';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { CalendarDate } from '@/utils/calendarDate';
import { getDayStatistics } from '../dayStatistics';
import { ChartCard } from './ChartCard';

// Keeps a lone short session from filling the chart.
const MIN_FOCUS_SCALE_MIN = 30;

interface ChartsProps {
  dates: CalendarDate[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function Charts({ dates, selectedIndex, onSelect }: ChartsProps): ReactNode {
  const { t, formatRelativeDate, formatDuration, formatNumber } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const { records: days, isLoading } = useRecords(blockDayCollection, dates);
  const { sessions, isLoading: isHistoryLoading } = useFocusHistory(dates);
  const statistics = getDayStatistics(dates, days, sessions);
  const selectedDay = statistics[selectedIndex];
  if (isLoading || isHistoryLoading || !selectedDay) return <SkeletonRows />;
  const selection = {
    selectedIndex,
    onSelect,
    selectedDateText: formatRelativeDate(selectedDay.date, today),
  };
  return (
    <>
      <ChartCard
        {...selection}
        title={t('analytics.averageCompletion')}
        summary={formatPercent(getAveragePercent(days))}
        label={t('analytics.completionChart')}
        bars={statistics.map(({ date, completion }) => ({ date, value: completion.percent }))}
        maximumValue={100}
        color={colors.primary}
        selectedValueText={describeCompletion(selectedDay.completion, t)}
      />
      <ChartCard
        {...selection}
        title={t('analytics.focusMinutes')}
        summary={formatNumber(sumFocusMinutes(sessions))}
        label={t('analytics.focusChart')}
        bars={statistics.map(({ date, focusMin }) => ({ date, value: focusMin }))}
        maximumValue={Math.max(MIN_FOCUS_SCALE_MIN, ...statistics.map((day) => day.focusMin))}
        color={palette.teal}
        selectedValueText={formatDuration(selectedDay.focusMin)}
      />
    </>
  );
}
