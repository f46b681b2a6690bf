import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { ScreenProps } from '@/constants/routes';
import { useCollection, useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { EntryEditor } from '../components/EntryEditor';
import { journalCollection } from '../journalEntry';

export function JournalEditorScreen({ route }: ScreenProps<'JournalEditor'>): ReactNode {
  const { date } = route.params;
  const { t, formatDate } = useTranslation();
  const collection = useCollection(journalCollection);
  const { record: entry, isLoading, isUnreadable } = useRecord(journalCollection, date);
  const titles = { title: formatDate(date, 'shortWithYear'), subtitle: formatDate(date, 'weekday') };
  // The editor mounts only with the stored text, so nothing can be written before the entry has loaded.
  if (!isLoading && !isUnreadable)
    return <EntryEditor key={date} {...titles} date={date} storedText={entry?.text ?? ''} />;
  return (
    <Screen {...titles}>
      <ScrollContent>
        {isLoading ? (
          <SkeletonRows rowCount={1} />
        ) : (
          <EmptyState
            icon="alert-outline"
            title={t('journal.unreadable')}
            message={t('journal.unreadableMessage')}
            action={{ label: t('journal.startAgain'), onPress: () => void collection.setAside(date) }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
