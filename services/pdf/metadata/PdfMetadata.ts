export const METADATA_FIELDS = ['title', 'author', 'subject', 'keywords'] as const;

export type MetadataField = (typeof METADATA_FIELDS)[number];

/** A field that the file does not have is an empty string. */
export type PdfMetadata = Record<MetadataField, string>;
