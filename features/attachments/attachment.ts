import { array, string } from 'yup';

export const MAX_ATTACHMENT_COUNT = 20;

/** Ids of Library files. An id outlives its file, so undoing a file's deletion restores every link to it. */
export const fileIdsSchema = array(string().required())
  .max(MAX_ATTACHMENT_COUNT)
  .default(() => []);

/** Appends the ids that are not attached yet, up to `MAX_ATTACHMENT_COUNT`. */
export function appendFileIds(fileIds: readonly string[], addedIds: readonly string[]): string[] {
  return [...new Set([...fileIds, ...addedIds])].slice(0, MAX_ATTACHMENT_COUNT);
}
