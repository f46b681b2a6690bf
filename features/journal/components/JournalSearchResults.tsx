import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent, useContentPadding } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useTranslation } from '@/hooks/useTranslation';
import { useJournalSearch } from '../useJournalSearch';
import { ExcerptCard } from './EntryCard';

export function JournalSearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const { matches, isComplete } = useJournalSearch(query);
  if (isComplete && matches.length === 0) {
    return (
      <ScrollContent>
        <EmptyState icon="magnify" title={t('journal.noMatchTitle')} message={t('journal.noMatchMessage')} />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={matches}
      keyExtractor={(match) => match.date}
      renderItem={({ item }) => <ExcerptCard {...item} />}
      ListFooterComponent={isComplete ? null : <SkeletonRows rowCount={1} />}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
