import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { CalendarDate } from '@/utils/calendarDate';
import { createId } from '@/utils/createId';
import { matchesQuery } from '@/utils/matchesQuery';
import { getExcerpt } from './getExcerpt';
import { journalCollection } from './journalEntry';

const SEARCH_BATCH_SIZE = 12;

export interface JournalMatch {
  date: CalendarDate;
  excerpt: string;
}

export interface JournalStore {
  /** Blank text deletes the entry. Resolves to true when the change is durable. */
  saveText(date: CalendarDate, text: string): Promise<boolean>;
  /** Reports the matches in batches, newest first, until every entry is searched or `signal` is aborted. */
  searchEntries(
    query: string,
    signal: AbortSignal,
    onMatches: (matches: JournalMatch[]) => void,
  ): Promise<void>;
}

export function createJournalStore({ repository, services }: AppRuntime): JournalStore {
  const collection = repository.getCollection(journalCollection);
  return {
    saveText: (date, text) =>
      collection.update(date, (entry) => {
        if (text.trim() === '') return undefined;
        if (text === entry?.text) return entry;
        return { id: entry?.id ?? createId(), date, text, updatedAt: services.clock.getNow().toISOString() };
      }),

    async searchEntries(query, signal, onMatches) {
      const checkpoint = createCheckpoint();
      const dates = [...collection.listKeys()].reverse();
      for (let index = 0; index < dates.length; index += SEARCH_BATCH_SIZE) {
        await checkpoint.yieldIfDue();
        const entries = await collection.scanMany(dates.slice(index, index + SEARCH_BATCH_SIZE));
        if (signal.aborted) return;
        const matches = entries
          .filter(({ text }) => matchesQuery(text, query))
          .map(({ date, text }) => ({ date, excerpt: getExcerpt(text, query) }));
        if (matches.length > 0) onMatches(matches);
      }
    },
  };
}
