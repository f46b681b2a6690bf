import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { Divider } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { formatPercent } from '@/features/planner/completion';
import { useTranslation } from '@/hooks/useTranslation';
import type { WeekSummary } from '../weekSummary';

export function WeekCompletionCard({ summary }: { summary: WeekSummary }): ReactNode {
  const { t, formatDate } = useTranslation();
  const { days, averagePercent } = summary;
  const plannedDayCount = days.filter(({ percent }) => percent !== null).length;
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing progress={(averagePercent ?? 0) / 100} size={96} thickness={10}>
          <Text size="title" maxFontSizeMultiplier={1.2}>
            {formatPercent(averagePercent)}
          </Text>
        </ProgressRing>
        <View style={styles.texts}>
          <Text size="heading">{t('reminders.review.averageCompletion')}</Text>
          <Text size="caption" color="textSecondary">
            {plannedDayCount === 0
              ? t('reminders.review.noPlannedDays')
              : t('reminders.review.plannedDays', { count: plannedDayCount })}
          </Text>
        </View>
      </Row>
      <Divider />
      <View style={styles.days}>
        {days.map(({ date, percent }) => (
          <View
            key={date}
            accessible
            aria-label={`${formatDate(date, 'long')}: ${formatPercent(percent)}`}
            style={styles.day}
          >
            <ProgressRing
              progress={(percent ?? 0) / 100}
              size={38}
              thickness={4}
              color={percent === 100 ? 'success' : 'primary'}
            >
              <Text size="micro" weight="bold" maxFontSizeMultiplier={1.2}>
                {percent ?? '—'}
              </Text>
            </ProgressRing>
            <Text size="micro" color="textSecondary" numberOfLines={1}>
              {formatDate(date, 'weekdayShort')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
