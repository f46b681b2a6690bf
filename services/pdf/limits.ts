/** The largest decoded size of one stream. */
export const MAX_DECODED_STREAM_LENGTH = 64 * 1024 * 1024;
/** The largest size of one object, without its stream data. */
export const MAX_OBJECT_LENGTH = 16 * 1024 * 1024;
export const MAX_OBJECT_COUNT = 2_000_000;
/** The deepest nesting of arrays and dictionaries in one object. */
export const MAX_NESTING_DEPTH = 200;
/** The longest chain of references that is followed to reach one value. */
export const MAX_REFERENCE_DEPTH = 16;
export const MAX_FILTER_COUNT = 8;
