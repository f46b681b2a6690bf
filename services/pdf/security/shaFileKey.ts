// Algorithms 2.A, 2.B, 8 and 9 of ISO 32000-2, section 7.6.4: the file key of revisions 5 and 6.
import type { HashAlgorithm, PdfCrypto } from '@/services/interfaces/PdfCrypto';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { BLOCK_SIZE, ZERO_BLOCK } from './aes';
import { concatBytes, startsWithBytes } from './bytes';

export const FIRST_SHA_REVISION = 5;
export const FILE_KEY_LENGTH = 32;
const HASH_LENGTH = 32;
const SALT_LENGTH = 8;
const MIN_ROUND_COUNT = 64;
const REPEAT_COUNT = 64;
export const PASSWORD_HASH_LENGTH = HASH_LENGTH + 2 * SALT_LENGTH;

export interface PasswordContext {
  pdfCrypto: PdfCrypto;
  checkpoint: Checkpoint;
  revision: number;
  password: Uint8Array;
  /** The /U value when `password` is the owner's; otherwise empty. */
  userHash: Uint8Array;
}

/** /U and /UE, or /O and /OE. */
export interface PasswordEntries {
  /** The hash, the validation salt and the key salt. */
  hash: Uint8Array;
  encryptedFileKey: Uint8Array;
}

function repeatBytes(bytes: Uint8Array, count: number): Uint8Array {
  const result = new Uint8Array(bytes.length * count);
  for (let index = 0; index < count; index += 1) result.set(bytes, index * bytes.length);
  return result;
}

/** The first block as a big-endian integer modulo 3 equals its byte sum modulo 3, because 256 mod 3 is 1. */
function selectAlgorithm(ciphertext: Uint8Array): HashAlgorithm {
  const remainder = ciphertext.subarray(0, BLOCK_SIZE).reduce((sum, byte) => sum + byte, 0) % 3;
  if (remainder === 0) return 'sha256';
  return remainder === 1 ? 'sha384' : 'sha512';
}

async function hashPassword(context: PasswordContext, salt: Uint8Array): Promise<Uint8Array> {
  const { pdfCrypto, checkpoint, revision, password, userHash } = context;
  let hash = pdfCrypto.computeHash('sha256', concatBytes(password, salt, userHash));
  if (revision === FIRST_SHA_REVISION) return hash;

  let lastByte = 0;
  for (let round = 0; round < MIN_ROUND_COUNT || lastByte > round - 32; round += 1) {
    const ciphertext = pdfCrypto
      .createEncryptor(hash.subarray(0, BLOCK_SIZE), hash.subarray(BLOCK_SIZE, 2 * BLOCK_SIZE))
      .update(repeatBytes(concatBytes(password, hash, userHash), REPEAT_COUNT));
    hash = pdfCrypto.computeHash(selectAlgorithm(ciphertext), ciphertext);
    lastByte = ciphertext[ciphertext.length - 1] ?? 0;
    if (checkpoint.isDue()) await checkpoint.yieldIfDue();
  }
  return hash.subarray(0, HASH_LENGTH);
}

/** Returns null when the password does not match `entries`. */
export async function unwrapFileKey(
  context: PasswordContext,
  { hash, encryptedFileKey }: PasswordEntries,
): Promise<Uint8Array | null> {
  const salts = hash.subarray(HASH_LENGTH, PASSWORD_HASH_LENGTH);
  if (!startsWithBytes(hash, await hashPassword(context, salts.subarray(0, SALT_LENGTH)))) return null;
  const wrappingKey = await hashPassword(context, salts.subarray(SALT_LENGTH));
  return context.pdfCrypto
    .createDecryptor(wrappingKey, ZERO_BLOCK)
    .update(encryptedFileKey.subarray(0, FILE_KEY_LENGTH));
}

export async function wrapFileKey(context: PasswordContext, fileKey: Uint8Array): Promise<PasswordEntries> {
  const salts = context.pdfCrypto.getRandomBytes(2 * SALT_LENGTH);
  const validationHash = await hashPassword(context, salts.subarray(0, SALT_LENGTH));
  const wrappingKey = await hashPassword(context, salts.subarray(SALT_LENGTH));
  return {
    hash: concatBytes(validationHash, salts),
    encryptedFileKey: context.pdfCrypto.createEncryptor(wrappingKey, ZERO_BLOCK).update(fileKey),
  };
}
