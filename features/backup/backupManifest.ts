import { array, boolean, number, object, string, type InferType } from 'yup';
import { instantSchema } from '@/utils/fieldSchemas';

export const MANIFEST_NAME = 'manifest.json';
export const BACKUP_APP_ID = 'dinpatra';
export const RECORDS_DIRECTORY = 'records';
/** The largest manifest or records entry. Each is parsed in memory. */
export const MAX_JSON_SIZE_BYTES = 16 * 1024 * 1024;
export const ENTRY_NAME_PATTERN = /^(records\/\d+\.json|library\/\w+\.\w+)$/;

const entrySchema = object({
  name: string().matches(ENTRY_NAME_PATTERN).required(),
  /** See `Checksum`. */
  checksum: string().required(),
});

export const manifestSchema = object({
  app: string().required(),
  formatVersion: number().integer().min(1).required(),
  createdAt: instantSchema.required(),
  includesFiles: boolean().required(),
  entries: array(entrySchema).required(),
});

export type BackupManifest = InferType<typeof manifestSchema>;
export type ManifestEntry = InferType<typeof entrySchema>;

export function isRecordsEntry({ name }: { name: string }): boolean {
  return name.startsWith(`${RECORDS_DIRECTORY}/`);
}
