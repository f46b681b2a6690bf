import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { MonthCalendar } from '@/components/MonthCalendar';
import { Notice } from '@/components/Notice';
import { useContentPadding } from '@/components/ScrollContent';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useRecordKeys } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import type { CalendarDate } from '@/utils/calendarDate';
import { journalCollection } from '../journalEntry';
import { EntryCard } from './EntryCard';

interface JournalOverviewProps {
  month: CalendarDate;
  onMonthChange(month: CalendarDate): void;
}

/** The calendar, followed by the entries of its month and of earlier months, newest first. */
export function JournalOverview({ month, onMonthChange }: JournalOverviewProps): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const today = useToday();
  const padding = useContentPadding();
  const entryDates = useRecordKeys(journalCollection) as readonly CalendarDate[];
  const markedDates = new Set(entryDates);
  const openEntry = (date: CalendarDate): void => navigation.navigate('JournalEditor', { date });
  const header = (
    <View style={styles.header}>
      <MonthCalendar
        month={month}
        onMonthChange={onMonthChange}
        markedDates={markedDates}
        markLabel={t('journal.hasEntry')}
        onDatePress={openEntry}
      />
      <Button
        icon="pencil-outline"
        label={t(markedDates.has(today) ? 'journal.continueToday' : 'journal.writeToday')}
        onPress={() => openEntry(today)}
      />
      {entryDates.length === 0 && <Notice icon="lock-outline" message={t('journal.emptyMessage')} />}
    </View>
  );
  return (
    <FlashList
      data={entryDates.filter((date) => date.slice(0, 7) <= month.slice(0, 7)).reverse()}
      keyExtractor={(date) => date}
      renderItem={({ item }) => <EntryCard date={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
