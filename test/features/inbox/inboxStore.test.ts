import {
  getInboxKey,
  getItemId,
  inboxCollection,
  sortInboxKeys,
  type InboxItem,
} from '@/features/inbox/inboxItem';
import { createInboxStore } from '@/features/inbox/inboxStore';
import { createTestRuntime } from '@/test/support/createTestServices';

function createItem(index: number): InboxItem {
  return {
    id: `item/${index}`,
    kind: 'digest',
    title: { key: 'reminders.messages.digestTitle' },
    body: [],
    targetRoute: 'digest/2027-01-11',
    createdAt: new Date(Date.UTC(2027, 0, 1, index)).toISOString(),
    read: false,
  };
}

async function openInbox() {
  const runtime = await createTestRuntime();
  return {
    store: runtime.getStore(createInboxStore),
    collection: runtime.repository.getCollection(inboxCollection),
  };
}

it('keeps the newest 200 items', async () => {
  const { store, collection } = await openInbox();
  await store.addItems(Array.from({ length: 150 }, (_, index) => createItem(index)));
  await store.addItems(Array.from({ length: 60 }, (_, index) => createItem(150 + index)));
  const ids = sortInboxKeys(collection.listKeys()).map(getItemId);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([200, 'item/209', 'item/10']);
});

it('adds one item for a milestone that is reported twice', async () => {
  const { store, collection } = await openInbox();
  const milestone = { goalId: 'a', goalTitle: 'Yoga', dayCount: 7, runStartDate: '2027-01-05' } as const;
  await store.addMilestoneItem(milestone);
  await store.markAllRead();
  await store.addMilestoneItem(milestone);
  expect(collection.listKeys()).toEqual(['read/2027-01-11T05:10:00.000Z/milestone/a/2027-01-05/7']);
});

it('marks only the given id read', async () => {
  const { store, collection } = await openInbox();
  await store.addItems([createItem(1), createItem(2)]);
  await store.markRead('item/1');
  expect(collection.listKeys('unread/').map(getItemId)).toEqual(['item/2']);
});

it('lists an item once when a kill left it under both keys', () => {
  const item = createItem(1);
  expect(sortInboxKeys([getInboxKey({ ...item, read: true }), getInboxKey(item)])).toHaveLength(1);
});
