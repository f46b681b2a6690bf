import { array, number, object, string, type InferType } from 'yup';

export const DOCUMENT_FORMATS = ['jpg', 'png', 'pdf'] as const;
export const MAX_DOCUMENT_COUNT = 30;
export const MAX_DOCUMENT_NAME_LENGTH = 60;

/** An absent limit is one that the form does not state. A PDF has no pixel size. */
const requirementSchema = object({
  format: string().oneOf(DOCUMENT_FORMATS).required(),
  widthPx: number(),
  heightPx: number(),
  minSizeKb: number(),
  maxSizeKb: number(),
});

const documentSchema = object({
  id: string().required(),
  name: string().required().max(MAX_DOCUMENT_NAME_LENGTH),
  requirement: requirementSchema.required(),
  /** The Library file that was verified against `requirement`. Kept when the file is deleted, for Undo. */
  fileId: string().nullable().default(null),
});

export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];
export type Requirement = InferType<typeof requirementSchema>;
export type RequiredDocument = InferType<typeof documentSchema>;
export type DocumentDraft = Pick<RequiredDocument, 'name' | 'requirement'>;

/** Keyed by task id. A task without documents has no record. */
export const checklistCollection = {
  name: 'applicationChecklist',
  schema: object({ documents: array(documentSchema.required()).max(MAX_DOCUMENT_COUNT).required() }),
};

export function isSameRequirement(first: Requirement, second: Requirement): boolean {
  const keys = ['format', 'widthPx', 'heightPx', 'minSizeKb', 'maxSizeKb'] as const;
  return keys.every((key) => first[key] === second[key]);
}
