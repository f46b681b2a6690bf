import { formatTargetRoute } from '@/features/reminders/targetRoute';
import { useRecordKeys } from '@/hooks/useRecords';
import { createMessage } from '@/locales/translate';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { CalendarDate } from '@/utils/calendarDate';
import {
  getInboxKey,
  getItemId,
  inboxCollection,
  MAX_INBOX_ITEM_COUNT,
  sortInboxKeys,
  UNREAD_PREFIX,
  type InboxItem,
} from './inboxItem';

export interface StreakMilestone {
  goalId: string;
  goalTitle: string;
  dayCount: number;
  /** The first date of the streak run. */
  runStartDate: CalendarDate;
}

/** Each method resolves to true when its change is durable. */
export interface InboxStore {
  /** Skips an item whose id is in the Inbox already. */
  addItems(items: InboxItem[]): Promise<boolean>;
  addMilestoneItem(milestone: StreakMilestone): Promise<boolean>;
  markRead(id: string): Promise<boolean>;
  markAllRead(): Promise<boolean>;
  removeAllItems(): Promise<boolean>;
}

export function createInboxStore({ repository, services }: AppRuntime): InboxStore {
  const collection = repository.getCollection(inboxCollection);

  // Reading first keeps `remove` from making one storage call per key.
  async function removeKeys(keys: readonly string[]): Promise<boolean> {
    await collection.load(keys);
    await Promise.all(
      keys.map((key) => (collection.isUnreadable(key) ? collection.setAside(key) : collection.remove(key))),
    );
    return repository.flush();
  }

  async function addItems(items: InboxItem[]): Promise<boolean> {
    const existingIds = new Set(collection.listKeys().map(getItemId));
    const newItems = items.filter(({ id }) => !existingIds.has(id));
    const keptKeys = new Set(
      sortInboxKeys([...collection.listKeys(), ...newItems.map(getInboxKey)]).slice(0, MAX_INBOX_ITEM_COUNT),
    );
    const keptItems = newItems.filter((item) => keptKeys.has(getInboxKey(item)));
    await Promise.all(keptItems.map((item) => collection.write(getInboxKey(item), item)));
    return removeKeys(sortInboxKeys(collection.listKeys()).slice(MAX_INBOX_ITEM_COUNT));
  }

  async function markKeysRead(unreadKeys: readonly string[]): Promise<boolean> {
    const readItems = (await collection.readMany(unreadKeys)).map((item) => ({ ...item, read: true }));
    const writes = readItems.map((item) => collection.write(getInboxKey(item), item));
    const results = await Promise.all([...writes, removeKeys(unreadKeys)]);
    return results.every(Boolean);
  }

  return {
    addItems,
    addMilestoneItem: ({ goalId, goalTitle, dayCount, runStartDate }) =>
      addItems([
        {
          id: `milestone/${goalId}/${runStartDate}/${dayCount}`,
          kind: 'milestone',
          title: createMessage('reminders.messages.milestoneTitle', { count: dayCount }),
          body: [createMessage('reminders.messages.text', { text: goalTitle })],
          targetRoute: formatTargetRoute({ type: 'goal', id: goalId }),
          createdAt: services.clock.getNow().toISOString(),
          read: false,
        },
      ]),
    markRead: (id) => markKeysRead(collection.listKeys(UNREAD_PREFIX).filter((key) => getItemId(key) === id)),
    markAllRead: () => markKeysRead(collection.listKeys(UNREAD_PREFIX)),
    removeAllItems: () => removeKeys(collection.listKeys()),
  };
}

export function useUnreadCount(): number {
  return useRecordKeys(inboxCollection, UNREAD_PREFIX).length;
}
