// Algorithms 2 to 7 of ISO 32000-2, section 7.6.4: the file key of revisions 2 to 4.
import type { PdfCrypto } from '@/services/interfaces/PdfCrypto';
import { concatBytes, encodeLittleEndian, startsWithBytes } from './bytes';
import type { SecuritySettings } from './parseEncryptDict';
import { createRc4Cipher } from './rc4';

const PADDED_PASSWORD_LENGTH = 32;
const PASSWORD_PADDING = Uint8Array.from([
  0x28, 0xbf, 0x4e, 0x5e, 0x4e, 0x75, 0x8a, 0x41, 0x64, 0x00, 0x4e, 0x56, 0xff, 0xfa, 0x01, 0x08, 0x2e, 0x2e,
  0x00, 0xb6, 0xd0, 0x68, 0x3e, 0x80, 0x2f, 0x0c, 0xa9, 0xfe, 0x64, 0x53, 0x69, 0x7a,
]);
const REHASH_COUNT = 50;
const RC4_ROUND_COUNT = 20;
const MD5_LENGTH = 16;

type Md5Settings = SecuritySettings & { keyLength: number };

/** Truncates `bytes`, or appends zeros. */
function resizeBytes(bytes: Uint8Array, length: number): Uint8Array {
  return concatBytes(bytes, new Uint8Array(length)).subarray(0, length);
}

function padPassword(password: Uint8Array): Uint8Array {
  return concatBytes(password, PASSWORD_PADDING).subarray(0, PADDED_PASSWORD_LENGTH);
}

function deriveKey(pdfCrypto: PdfCrypto, settings: Md5Settings, seed: Uint8Array): Uint8Array {
  const computeKey = (bytes: Uint8Array): Uint8Array =>
    pdfCrypto.computeHash('md5', bytes).subarray(0, settings.keyLength);
  let key = computeKey(seed);
  for (let count = 0; settings.revision >= 3 && count < REHASH_COUNT; count += 1) key = computeKey(key);
  return key;
}

/** Each round XORs a key stream onto the data, so the same call encrypts and decrypts. */
function applyRc4Rounds(settings: Md5Settings, key: Uint8Array, bytes: Uint8Array): Uint8Array {
  const roundCount = settings.revision >= 3 ? RC4_ROUND_COUNT : 1;
  let result = bytes;
  for (let round = 0; round < roundCount; round += 1) {
    result = createRc4Cipher(key.map((byte) => byte ^ round)).update(result);
  }
  return result;
}

/** Returns null when `password` is not the user password. */
export function getMd5UserFileKey(
  pdfCrypto: PdfCrypto,
  settings: Md5Settings,
  password: Uint8Array,
): Uint8Array | null {
  const { revision, ownerHash, userHash, permissions, fileId, isMetadataEncrypted } = settings;
  const seed = concatBytes(
    padPassword(password),
    resizeBytes(ownerHash, PADDED_PASSWORD_LENGTH),
    encodeLittleEndian(permissions, 4),
    fileId,
    encodeLittleEndian(-1, isMetadataEncrypted ? 0 : 4),
  );
  const fileKey = deriveKey(pdfCrypto, settings, seed);
  const plainHash =
    revision >= 3 ? pdfCrypto.computeHash('md5', concatBytes(PASSWORD_PADDING, fileId)) : PASSWORD_PADDING;
  const expectedHash = applyRc4Rounds(settings, fileKey, plainHash).subarray(0, MD5_LENGTH);
  if (!startsWithBytes(userHash, expectedHash)) return null;
  // Producers that use a short key with crypt filters extend it to 128 bits.
  return revision === 4 ? resizeBytes(fileKey, MD5_LENGTH) : fileKey;
}

/** Returns null when `password` is not the owner password. /O holds the user password, encrypted with it. */
export function getMd5OwnerFileKey(
  pdfCrypto: PdfCrypto,
  settings: Md5Settings,
  password: Uint8Array,
): Uint8Array | null {
  const ownerKey = deriveKey(pdfCrypto, settings, padPassword(password));
  return getMd5UserFileKey(pdfCrypto, settings, applyRc4Rounds(settings, ownerKey, settings.ownerHash));
}
