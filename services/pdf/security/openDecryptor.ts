import { PDFDict, PDFName } from 'pdf-lib/cjs';
import type { PdfCrypto } from '@/services/interfaces/PdfCrypto';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import type { Decryptor, ObjectId } from '../encryption';
import { getArray, getName, getValue } from '../objects';
import { createAesDecryptor, getDecryptedLength } from './aes';
import { authenticatePassword } from './authenticatePassword';
import { concatBytes, encodeLittleEndian } from './bytes';
import { applyCipher, applyCipherToBody, type ChunkCipher } from './ChunkCipher';
import {
  getCryptMethod,
  parseEncryptDict,
  type CryptMethod,
  type SecuritySettings,
} from './parseEncryptDict';
import { createRc4Cipher } from './rc4';
import { getFilterNames } from '../streams/decodeStream';
import { createRangeBody } from '../streams/StreamBody';

const AES_KEY_SALT = Uint8Array.of(0x73, 0x41, 0x6c, 0x54);
const MAX_OBJECT_KEY_LENGTH = 16;
// RC4 runs in JavaScript, at roughly 10 MB/s without a JIT.
const RC4_CHUNK_LENGTH = 64 * 1024;

interface DecryptorRequest {
  pdfCrypto: PdfCrypto;
  checkpoint: Checkpoint;
  encryptDict: PDFDict;
  /** The first string of the trailer's /ID; empty when there is none. */
  fileId: Uint8Array;
  password: string | undefined;
}

/** Removes the leading /Crypt filter from `dict` and returns the name of its crypt filter. */
function removeCryptFilter(dict: PDFDict): string | undefined {
  const parameters = getArray(dict, 'DecodeParms')?.lookup(0) ?? getValue(dict, 'DecodeParms');
  for (const key of ['Filter', 'DecodeParms']) {
    const remainingItems = getArray(dict, key)?.asArray().slice(1) ?? [];
    if (remainingItems.length > 0) dict.set(PDFName.of(key), dict.context.obj(remainingItems));
    else dict.delete(PDFName.of(key));
  }
  return parameters instanceof PDFDict ? getName(parameters, 'Name') : undefined;
}

function getDefaultStreamMethod(dict: PDFDict, settings: SecuritySettings): CryptMethod {
  const type = getName(dict, 'Type');
  if (type === 'Metadata' && !settings.isMetadataEncrypted) return 'none';
  return type === 'EmbeddedFile' ? settings.embeddedFileMethod : settings.streamMethod;
}

/** Authenticates against the standard security handler, revisions 2 to 6. */
export async function openDecryptor(request: DecryptorRequest): Promise<Decryptor> {
  const { pdfCrypto, checkpoint, encryptDict, fileId, password } = request;
  const settings = parseEncryptDict(encryptDict, fileId);
  const { fileKey, ...access } = await authenticatePassword({ pdfCrypto, checkpoint, settings }, password);

  function getObjectKey(method: CryptMethod, { objectNumber, generationNumber }: ObjectId): Uint8Array {
    if (method === 'aes256') return fileKey;
    const seed = concatBytes(
      fileKey,
      encodeLittleEndian(objectNumber, 3),
      encodeLittleEndian(generationNumber, 2),
    );
    const hash = pdfCrypto.computeHash('md5', method === 'aes128' ? concatBytes(seed, AES_KEY_SALT) : seed);
    return hash.subarray(0, Math.min(seed.length, MAX_OBJECT_KEY_LENGTH));
  }

  function createCipher(method: CryptMethod, id: ObjectId): ChunkCipher {
    const key = getObjectKey(method, id);
    return method === 'rc4' ? createRc4Cipher(key) : createAesDecryptor(pdfCrypto, key);
  }

  return {
    ...access,
    decryptString(bytes, id) {
      const method = settings.stringMethod;
      return method === 'none' ? bytes : applyCipher(createCipher(method, id), bytes);
    },
    decryptStream(dict, range, id) {
      const method =
        getFilterNames(dict)[0] === 'Crypt'
          ? getCryptMethod(encryptDict, removeCryptFilter(dict))
          : getDefaultStreamMethod(dict, settings);
      const storedBody = createRangeBody(range);
      if (method === 'none') return storedBody;
      let length = method === 'rc4' ? range.length : undefined;
      return {
        get length() {
          length ??= getDecryptedLength(pdfCrypto, getObjectKey(method, id), range);
          return length;
        },
        readChunks: () =>
          applyCipherToBody(
            createCipher(method, id),
            storedBody,
            method === 'rc4' ? RC4_CHUNK_LENGTH : undefined,
          ),
      };
    },
  };
}
