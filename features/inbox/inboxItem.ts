import { array, boolean, mixed, object, string, type InferType } from 'yup';
import type { Message } from '@/locales/translate';
import { instantSchema } from '@/utils/fieldSchemas';

export const INBOX_ITEM_KINDS = ['reminder', 'streak', 'milestone', 'digest', 'review'] as const;
export type InboxItemKind = (typeof INBOX_ITEM_KINDS)[number];

/** Older items are removed. */
export const MAX_INBOX_ITEM_COUNT = 200;

const messageSchema = mixed<Message>((value): value is Message => typeof value?.key === 'string').required();

const inboxItemSchema = object({
  id: string().required(),
  kind: string().oneOf(INBOX_ITEM_KINDS).required(),
  title: messageSchema,
  body: array(messageSchema).required(),
  targetRoute: string().required(),
  createdAt: instantSchema.required(),
  read: boolean().required(),
});

export type InboxItem = InferType<typeof inboxItemSchema>;

/** A key is `<unread|read>/<createdAt>/<id>`, so the unread count and the order need no value. */
export const inboxCollection = { name: 'inboxItem', schema: inboxItemSchema };
export const UNREAD_PREFIX = 'unread/';

export function getInboxKey({ read, createdAt, id }: InboxItem): string {
  return `${read ? 'read/' : UNREAD_PREFIX}${createdAt}/${id}`;
}

const removeFirstSegment = (key: string): string => key.slice(key.indexOf('/') + 1);

export function getItemId(key: string): string {
  return removeFirstSegment(removeFirstSegment(key));
}

/** Returns one key per item, newest first. A kill while an item is marked read can leave it with two. */
export function sortInboxKeys(keys: readonly string[]): string[] {
  const keyBySortKey = new Map(keys.map((key) => [removeFirstSegment(key), key]));
  return [...keyBySortKey].sort(([first], [second]) => (first < second ? 1 : -1)).map(([, key]) => key);
}
