import type { PdfCrypto } from '@/services/interfaces/PdfCrypto';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import { JobError } from '@/services/jobs/JobError';
import { getMd5OwnerFileKey, getMd5UserFileKey } from './md5FileKey';
import type { SecuritySettings } from './parseEncryptDict';
import { getPasswordEncodings } from './passwordEncodings';
import { FIRST_SHA_REVISION, PASSWORD_HASH_LENGTH, unwrapFileKey } from './shaFileKey';

interface AuthenticationContext {
  pdfCrypto: PdfCrypto;
  checkpoint: Checkpoint;
  settings: SecuritySettings;
}

interface Authentication {
  fileKey: Uint8Array;
  requiresPassword: boolean;
  isPasswordCorrect: boolean;
}

function tryKeyLengths(
  { keyLengths }: SecuritySettings,
  getFileKey: (keyLength: number) => Uint8Array | null,
): Uint8Array | null {
  return keyLengths.map(getFileKey).find(Boolean) ?? null;
}

async function getUserFileKey(
  { pdfCrypto, checkpoint, settings }: AuthenticationContext,
  password: Uint8Array,
): Promise<Uint8Array | null> {
  const { revision, userHash, userEncryptedKey } = settings;
  if (revision < FIRST_SHA_REVISION)
    return tryKeyLengths(settings, (keyLength) =>
      getMd5UserFileKey(pdfCrypto, { ...settings, keyLength }, password),
    );
  return unwrapFileKey(
    { pdfCrypto, checkpoint, revision, password, userHash: new Uint8Array(0) },
    { hash: userHash, encryptedFileKey: userEncryptedKey },
  );
}

async function getOwnerFileKey(
  { pdfCrypto, checkpoint, settings }: AuthenticationContext,
  password: Uint8Array,
): Promise<Uint8Array | null> {
  const { revision, userHash, ownerHash, ownerEncryptedKey } = settings;
  if (revision < FIRST_SHA_REVISION)
    return tryKeyLengths(settings, (keyLength) =>
      getMd5OwnerFileKey(pdfCrypto, { ...settings, keyLength }, password),
    );
  return unwrapFileKey(
    { pdfCrypto, checkpoint, revision, password, userHash: userHash.subarray(0, PASSWORD_HASH_LENGTH) },
    { hash: ownerHash, encryptedFileKey: ownerEncryptedKey },
  );
}

async function findFileKey(context: AuthenticationContext, password: string): Promise<Uint8Array | null> {
  for (const passwordBytes of getPasswordEncodings(password, context.settings.revision)) {
    for (const getFileKey of [getUserFileKey, getOwnerFileKey]) {
      await context.checkpoint.yieldIfDue();
      const fileKey = await getFileKey(context, passwordBytes);
      if (fileKey) return fileKey;
    }
  }
  return null;
}

/**
 * Accepts the user or the owner password. A file whose user password is empty opens with any `password`,
 * because the files of a batch share one.
 */
export async function authenticatePassword(
  context: AuthenticationContext,
  password: string | undefined,
): Promise<Authentication> {
  const emptyPasswordKey = await getUserFileKey(context, new Uint8Array(0));
  const passwordKey = password ? await findFileKey(context, password) : emptyPasswordKey;
  const fileKey = emptyPasswordKey ?? passwordKey;
  if (fileKey)
    return { fileKey, requiresPassword: !emptyPasswordKey, isPasswordCorrect: passwordKey !== null };
  if (password) throw new JobError('incorrectPassword', 'password matches neither /U nor /O');
  throw new JobError('passwordRequired', 'password is empty and does not match /U');
}
