import { useState, type ReactNode } from 'react';
import type { HeaderAction } from '@/components/HeaderButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useToday } from '@/hooks/useNow';
import { useRecordKeys } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { getMonthStart, type CalendarDate } from '@/utils/calendarDate';
import { JournalOverview } from '../components/JournalOverview';
import { JournalSearchResults } from '../components/JournalSearchResults';
import { journalCollection } from '../journalEntry';

export function JournalScreen(): ReactNode {
  const { t, formatDate } = useTranslation();
  const currentMonth = getMonthStart(useToday());
  const [selectedMonth, setSelectedMonth] = useState<CalendarDate>();
  const month = selectedMonth ?? currentMonth;
  const entryCount = useRecordKeys(journalCollection, month.slice(0, 7)).length;
  // Undefined while the search field is closed.
  const [query, setQuery] = useState<string>();
  const searchAction: HeaderAction =
    query === undefined
      ? { icon: 'magnify', label: t('common.search'), onPress: () => setQuery('') }
      : { icon: 'close', label: t('journal.closeSearch'), onPress: () => setQuery(undefined) };
  return (
    <Screen
      title={t('common.tabs.Journal')}
      subtitle={t('journal.entryCount', { count: entryCount, month: formatDate(month, 'month') })}
      actions={[searchAction]}
      headerContent={
        query !== undefined && (
          <SearchField autoFocus label={t('journal.search')} query={query} onChange={setQuery} />
        )
      }
    >
      {query?.trim() ? (
        <JournalSearchResults query={query} />
      ) : (
        <JournalOverview month={month} onMonthChange={setSelectedMonth} />
      )}
    </Screen>
  );
}
