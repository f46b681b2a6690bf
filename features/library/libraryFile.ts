import { array, boolean, number, object, string, type InferType } from 'yup';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { FileKind } from '@/services/tools/ToolDefinition';
import { instantSchema } from '@/utils/fieldSchemas';

export const LIBRARY_DIRECTORY: FilePath = 'library';
export const MAX_RECENT_FILE_COUNT = 20;
export const RECENT_FILES_KEY = 'opened';

const libraryFileSchema = object({
  id: string().required(),
  /** The display name, with its extension. It may contain any printable character. */
  name: string().required(),
  /** A `FilePath`: `library/<id>.<format>`. */
  uri: string()
    .matches(/^library\/\w+\.\w+$/)
    .required(),
  kind: string<FileKind>().oneOf(['pdf', 'image']).required(),
  mime: string().required(),
  sizeBytes: number().required(),
  pageCount: number(),
  widthPx: number(),
  heightPx: number(),
  isEncrypted: boolean().default(false),
  createdAt: instantSchema.required(),
  lastOpenedAt: instantSchema,
  lastPageNumber: number(),
  sourceJobId: string(),
});

export type LibraryFile = InferType<typeof libraryFileSchema>;

/** Keyed by `getFileKey`. */
export const libraryFileCollection = { name: 'libraryFile', schema: libraryFileSchema };

/** One record, under `RECENT_FILES_KEY`, with the latest id first. */
export const recentFilesCollection = {
  name: 'recentFiles',
  schema: object({ fileIds: array(string().required()).required() }),
};
