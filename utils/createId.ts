import { customAlphabet } from 'nanoid/non-secure';

/** Returns an identifier that is safe in storage keys, routes and case-insensitive file names. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
