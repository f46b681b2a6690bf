import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import type { PlannerSectionProps } from '@/constants/routes';
import { spacing } from '@/constants/theme';
import { focusHistoryCollection } from '@/features/focus/focusSession';
import { blockDayCollection } from '@/features/planner/block';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useRecordKeys } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays, listCalendarDates } from '@/utils/calendarDate';
import { Charts } from '../components/Charts';

const WEEK_DAY_COUNT = 7;
const MONTH_DAY_COUNT = 30;

export function AnalyticsScreen({ sectionSwitcher }: PlannerSectionProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [{ dayCount, selectedIndex }, setRange] = useState({
    dayCount: WEEK_DAY_COUNT,
    selectedIndex: WEEK_DAY_COUNT - 1,
  });
  const recordCount = useRecordKeys(blockDayCollection).length + useRecordKeys(focusHistoryCollection).length;
  const startDate = addCalendarDays(today, 1 - dayCount);
  const selectDay = (index: number): void => setRange({ dayCount, selectedIndex: index });
  const openToday = (): void =>
    navigation.navigate('Tabs', { screen: 'Planner', params: { section: 'day' } });

  return (
    <Screen
      title={t('common.plannerSections.analytics')}
      subtitle={`${formatDate(startDate, 'short')} – ${formatDate(today, 'short')}`}
      toolbar={sectionSwitcher}
    >
      <ScrollContent>
        {recordCount === 0 ? (
          <EmptyState
            icon="chart-bar"
            title={t('analytics.emptyTitle')}
            message={t('analytics.emptyMessage')}
            action={{ label: t('analytics.planDay'), onPress: openToday }}
          />
        ) : (
          <>
            <Row gap="xs" style={styles.controls}>
              <View style={styles.ranges}>
                <ChoiceChips
                  choices={[WEEK_DAY_COUNT, MONTH_DAY_COUNT].map((count) => ({
                    value: count,
                    label: t('analytics.range', { count }),
                  }))}
                  value={dayCount}
                  onChange={(count) => setRange({ dayCount: count, selectedIndex: count - 1 })}
                />
              </View>
              <IconButton
                icon="chevron-left"
                label={t('analytics.previousDay')}
                isDisabled={selectedIndex === 0}
                onPress={() => selectDay(selectedIndex - 1)}
              />
              <IconButton
                icon="chevron-right"
                label={t('analytics.nextDay')}
                isDisabled={selectedIndex === dayCount - 1}
                onPress={() => selectDay(selectedIndex + 1)}
              />
            </Row>
            <Charts
              dates={listCalendarDates(startDate, dayCount)}
              selectedIndex={selectedIndex}
              onSelect={selectDay}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { marginVertical: -spacing.xs },
  ranges: { flex: 1 },
});
