import { boolean, number, object, string, type InferType } from 'yup';
import { fileIdsSchema } from '@/features/attachments/attachment';
import { filterKeysByPrefix } from '@/services/storage/sortedKeys';
import { instantSchema } from '@/utils/fieldSchemas';
import { recurrenceSchema } from './recurrence';

export const MAX_TASK_TITLE_LENGTH = 120;
export const MAX_TASK_NOTE_LENGTH = 2000;

/** Null means no reminder; 0 means at the due time. */
export const REMINDER_LEADS_MIN = [null, 0, 5, 15, 30, 60] as const;

const taskSchema = object({
  id: string().required(),
  title: string().required().max(MAX_TASK_TITLE_LENGTH),
  note: string().max(MAX_TASK_NOTE_LENGTH).default(''),
  dueAt: instantSchema.nullable().default(null),
  reminderLeadMin: number().integer().min(0).nullable().default(null),
  done: boolean().default(false),
  doneAt: instantSchema.nullable().default(null),
  createdAt: instantSchema.required(),
  fileIds: fileIdsSchema,
  /** A repeating task stays open under one id; `dueAt` is its current occurrence. */
  recurrence: recurrenceSchema.nullable().default(null),
  /** An extra reminder at `remindAt`, about the occurrence that is due at `dueAt`. */
  snooze: object({ remindAt: instantSchema.required(), dueAt: instantSchema.required() })
    .nullable()
    .default(null),
});

export type Task = InferType<typeof taskSchema>;

/** The fields that the user edits. */
export type TaskDraft = Pick<Task, 'title'> &
  Partial<Pick<Task, 'note' | 'dueAt' | 'reminderLeadMin' | 'fileIds' | 'recurrence'>>;

/** Keys are `open/<id>` and `done/<doneAt>/<id>`, so done tasks are sorted and counted without being read. */
export const taskCollection = { name: 'task', schema: taskSchema };
export const OPEN_TASK_PREFIX = 'open/';
const DONE_TASK_PREFIX = 'done/';

export function getTaskKey({ id, doneAt }: Task): string {
  return doneAt === null ? OPEN_TASK_PREFIX + id : `${DONE_TASK_PREFIX}${doneAt}/${id}`;
}

export function parseTaskId(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

export function parseDoneAt(doneKey: string): string {
  return doneKey.slice(DONE_TASK_PREFIX.length, doneKey.lastIndexOf('/'));
}

/** A kill during a move leaves a task under two keys. The last one, which is the open one, is then current. */
export function findTaskKeys(keys: readonly string[], taskId: string): string[] {
  const suffix = `/${taskId}`;
  return keys.filter((key) => key.endsWith(suffix));
}

/** Returns the keys of the tasks done from `startAt` up to but excluding `endAt`, oldest first. */
export function filterDoneKeys(keys: readonly string[], startAt = '', endAt = '\uffff'): string[] {
  const openIds = new Set(filterKeysByPrefix(keys, OPEN_TASK_PREFIX).map(parseTaskId));
  const [startKey, endKey] = [DONE_TASK_PREFIX + startAt, DONE_TASK_PREFIX + endAt];
  return keys.filter((key) => key >= startKey && key < endKey && !openIds.has(parseTaskId(key)));
}
