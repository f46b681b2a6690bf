import { object, string } from 'yup';
import { calendarDateSchema, instantSchema } from '@/utils/fieldSchemas';

export const MAX_ENTRY_LENGTH = 20_000;

const journalEntrySchema = object({
  id: string().required(),
  date: calendarDateSchema.required(),
  text: string().required(),
  updatedAt: instantSchema.required(),
});

/** Keyed by date. */
export const journalCollection = { name: 'journal', schema: journalEntrySchema };

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
