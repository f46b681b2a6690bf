import { PDFBool, type PDFDict } from 'pdf-lib/cjs';
import { JobError } from '@/services/jobs/JobError';
import { getDict, getName, getNumber, getValue, isString } from '../objects';
import { getStringBytes } from '../strings';
import { FILE_KEY_LENGTH, FIRST_SHA_REVISION, PASSWORD_HASH_LENGTH } from './shaFileKey';

export type CryptMethod = 'none' | 'rc4' | 'aes128' | 'aes256';

export interface SecuritySettings {
  revision: number;
  /** The possible lengths of the file key in bytes, up to revision 4. */
  keyLengths: number[];
  permissions: number;
  fileId: Uint8Array;
  isMetadataEncrypted: boolean;
  userHash: Uint8Array;
  ownerHash: Uint8Array;
  /** Empty up to revision 4, like `ownerEncryptedKey`. */
  userEncryptedKey: Uint8Array;
  ownerEncryptedKey: Uint8Array;
  stringMethod: CryptMethod;
  streamMethod: CryptMethod;
  embeddedFileMethod: CryptMethod;
}

const FIRST_CRYPT_FILTER_VERSION = 4;
const MIN_KEY_LENGTH = 5;
const MAX_KEY_LENGTH = 16;
const MIN_MD5_HASH_LENGTH = 16;
const CRYPT_METHODS = new Map<string, CryptMethod>([
  ['None', 'none'],
  ['V2', 'rc4'],
  ['AESV2', 'aes128'],
  ['AESV3', 'aes256'],
]);

function getBytes(encryptDict: PDFDict, key: string, minLength: number): Uint8Array {
  const value = getValue(encryptDict, key);
  const bytes = isString(value) ? getStringBytes(value) : new Uint8Array(0);
  if (bytes.length < minLength) {
    throw new JobError('corruptFile', `/Encrypt /${key} has length=${bytes.length}, expected ${minLength}`);
  }
  return bytes;
}

/** /Length is often missing or contradicts the crypt filter, so the two common lengths are tried as well. */
function getKeyLengths(encryptDict: PDFDict, version: number): number[] {
  if (version <= 1) return [MIN_KEY_LENGTH];
  const length = getNumber(encryptDict, 'Length');
  if (length === undefined) return [MAX_KEY_LENGTH, MIN_KEY_LENGTH];
  // Some producers state bytes where the standard asks for bits.
  const byteCount = Math.floor(length > MAX_KEY_LENGTH ? length / 8 : length);
  return [...new Set([Math.max(MIN_KEY_LENGTH, Math.min(byteCount, MAX_KEY_LENGTH)), MAX_KEY_LENGTH])];
}

/** Returns the method of the crypt filter `filterName`, which is /Identity by default. */
export function getCryptMethod(encryptDict: PDFDict, filterName = 'Identity'): CryptMethod {
  if ((getNumber(encryptDict, 'V') ?? 0) < FIRST_CRYPT_FILTER_VERSION) return 'rc4';
  if (filterName === 'Identity') return 'none';
  const methodName = getName(getDict(getDict(encryptDict, 'CF'), filterName), 'CFM') ?? 'None';
  const method = CRYPT_METHODS.get(methodName);
  if (!method) throw new JobError('unsupportedEncryption', `unsupported /CFM=${methodName}`);
  // A 256-bit file key is used as it is, also where a producer names the filter AESV2.
  const hasShaKey = (getNumber(encryptDict, 'R') ?? 0) >= FIRST_SHA_REVISION;
  return method.startsWith('aes') ? (hasShaKey ? 'aes256' : 'aes128') : method;
}

export function parseEncryptDict(encryptDict: PDFDict, fileId: Uint8Array): SecuritySettings {
  const handlerName = getName(encryptDict, 'Filter');
  const revision = getNumber(encryptDict, 'R') ?? 0;
  if (handlerName !== 'Standard' || revision < 2 || revision > 6) {
    throw new JobError('unsupportedEncryption', `unsupported /Filter=${handlerName} /R=${revision}`);
  }
  const version = getNumber(encryptDict, 'V') ?? 0;
  const hasShaKey = revision >= FIRST_SHA_REVISION;
  const hashLength = hasShaKey ? PASSWORD_HASH_LENGTH : MIN_MD5_HASH_LENGTH;
  const encryptedKeyLength = hasShaKey ? FILE_KEY_LENGTH : 0;
  const streamFilterName = getName(encryptDict, 'StmF');
  return {
    revision,
    keyLengths: getKeyLengths(encryptDict, version),
    permissions: getNumber(encryptDict, 'P') ?? 0,
    fileId,
    isMetadataEncrypted:
      version < FIRST_CRYPT_FILTER_VERSION || getValue(encryptDict, 'EncryptMetadata') !== PDFBool.False,
    userHash: getBytes(encryptDict, 'U', hashLength),
    ownerHash: getBytes(encryptDict, 'O', hashLength),
    userEncryptedKey: getBytes(encryptDict, 'UE', encryptedKeyLength),
    ownerEncryptedKey: getBytes(encryptDict, 'OE', encryptedKeyLength),
    stringMethod: getCryptMethod(encryptDict, getName(encryptDict, 'StrF')),
    streamMethod: getCryptMethod(encryptDict, streamFilterName),
    embeddedFileMethod: getCryptMethod(encryptDict, getName(encryptDict, 'EFF') ?? streamFilterName),
  };
}
