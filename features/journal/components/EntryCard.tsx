import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import type { CalendarDate } from '@/utils/calendarDate';
import { getExcerpt } from '../getExcerpt';
import { journalCollection } from '../journalEntry';
import type { JournalMatch } from '../journalStore';

export function ExcerptCard({ date, excerpt }: JournalMatch): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate } = useTranslation();
  const isThisYear = useToday().slice(0, 4) === date.slice(0, 4);
  const dateText = formatDate(date, isThisYear ? 'long' : 'full');
  return (
    <TouchableCard
      label={`${dateText}, ${excerpt}`}
      onPress={() => navigation.navigate('JournalEditor', { date })}
      style={styles.card}
    >
      <Text size="caption" weight="semibold" color="textSecondary">
        {dateText}
      </Text>
      <Text numberOfLines={3}>{excerpt}</Text>
    </TouchableCard>
  );
}

/** Reads its own entry, so that a list reads only the rows that it draws. */
export function EntryCard({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { record: entry, isUnreadable } = useRecord(journalCollection, date);
  const placeholder = t(isUnreadable ? 'journal.unreadable' : 'common.loading');
  return <ExcerptCard date={date} excerpt={entry ? getExcerpt(entry.text) : placeholder} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.sm },
});
