import type { PDFContext } from 'pdf-lib/cjs';
import type { PdfCrypto } from '@/services/interfaces/PdfCrypto';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import type { Encryptor } from '../encryption';
import { createHexString, encodeLatin1 } from '../strings';
import { createAesEncryptor, getEncryptedLength, ZERO_BLOCK } from './aes';
import { concatBytes, encodeLittleEndian } from './bytes';
import { applyCipher, applyCipherToBody } from './ChunkCipher';
import { encodeUtf8Password, normalizePassword } from './passwordEncodings';
import { FILE_KEY_LENGTH, wrapFileKey } from './shaFileKey';

const REVISION = 6;
const ALL_PERMISSIONS = -4;

interface EncryptorRequest {
  pdfCrypto: PdfCrypto;
  checkpoint: Checkpoint;
  context: PDFContext;
  password: string;
}

/** Algorithm 10 of ISO 32000-2. "T" states that metadata is encrypted; "adb" marks a valid block. */
function encryptPermissions(pdfCrypto: PdfCrypto, fileKey: Uint8Array): Uint8Array {
  const block = concatBytes(
    encodeLittleEndian(ALL_PERMISSIONS, 4),
    encodeLittleEndian(-1, 4),
    encodeLatin1('Tadb'),
    pdfCrypto.getRandomBytes(4),
  );
  return pdfCrypto.createEncryptor(fileKey, ZERO_BLOCK).update(block);
}

/** Encrypts with AES-256 under a new random file key. `password` is both the user and the owner password. */
export async function createEncryptor(request: EncryptorRequest): Promise<Encryptor> {
  const { pdfCrypto, checkpoint, context, password } = request;
  const fileKey = pdfCrypto.getRandomBytes(FILE_KEY_LENGTH);
  const hashContext = { pdfCrypto, checkpoint, revision: REVISION };
  // The standard normalizes a password, but PDFium and Poppler hash it as typed. The two forms differ for
  // letters such as U+095B, so /U gets one and /O the other, and both kinds of reader open the file.
  const user = await wrapFileKey(
    {
      ...hashContext,
      password: encodeUtf8Password(normalizePassword(password)),
      userHash: new Uint8Array(0),
    },
    fileKey,
  );
  const owner = await wrapFileKey(
    { ...hashContext, password: encodeUtf8Password(password), userHash: user.hash },
    fileKey,
  );
  const stringCipher = pdfCrypto.createEncryptor(fileKey, ZERO_BLOCK);

  return {
    encryptDict: context.obj({
      Filter: 'Standard',
      V: 5,
      R: REVISION,
      Length: FILE_KEY_LENGTH * 8,
      P: ALL_PERMISSIONS,
      U: createHexString(user.hash),
      UE: createHexString(user.encryptedFileKey),
      O: createHexString(owner.hash),
      OE: createHexString(owner.encryptedFileKey),
      Perms: createHexString(encryptPermissions(pdfCrypto, fileKey)),
      CF: { StdCF: { CFM: 'AESV3', AuthEvent: 'DocOpen', Length: FILE_KEY_LENGTH } },
      StmF: 'StdCF',
      StrF: 'StdCF',
    }),
    encryptString: (bytes) => applyCipher(createAesEncryptor(pdfCrypto, stringCipher), bytes),
    encryptStream: (body) => ({
      length: getEncryptedLength(body.length),
      readChunks: () =>
        applyCipherToBody(
          createAesEncryptor(pdfCrypto, pdfCrypto.createEncryptor(fileKey, ZERO_BLOCK)),
          body,
        ),
    }),
  };
}
