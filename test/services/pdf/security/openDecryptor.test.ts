import { PDFContext, PDFName, PDFObjectParser, type PDFDict } from 'pdf-lib/cjs';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import { openDecryptor } from '@/services/pdf/security/openDecryptor';
import { readBodyBytes } from '@/services/pdf/streams/StreamBody';
import { createFakePdfCrypto } from '@/test/support/createFakePdfCrypto';
import { FILE_ID, OBJECT_ID, PLAINTEXT, VECTORS } from './encryptionVectors';

type Vector = (typeof VECTORS)['revision2'];

const fromHex = (hex: string) => new Uint8Array(Buffer.from(hex, 'hex'));
const toText = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');
const parseDict = (text: string) =>
  PDFObjectParser.forBytes(Buffer.from(text), PDFContext.create()).parseObject() as PDFDict;

function openVector({ encryptDict }: Pick<Vector, 'encryptDict'>, password?: string) {
  const context = { pdfCrypto: createFakePdfCrypto(), checkpoint: createCheckpoint() };
  return openDecryptor({
    ...context,
    encryptDict: parseDict(encryptDict),
    fileId: fromHex(FILE_ID),
    password,
  });
}

function editDict(vector: Vector, searchValue: string | RegExp, replacement: string): Vector {
  return { ...vector, encryptDict: vector.encryptDict.replace(searchValue, replacement) };
}

async function decryptStream(vector: Vector, password: string, dict = parseDict('<<>>')) {
  const bytes = fromHex(vector.ciphertext);
  const range = {
    length: bytes.length,
    readBytes: (offset: number, length: number) => bytes.subarray(offset, offset + length),
  };
  const body = (await openVector(vector, password)).decryptStream(dict, range, OBJECT_ID);
  return { text: toText(readBodyBytes(body)), length: body.length };
}

const DECRYPTED = { text: PLAINTEXT, length: 25 };
const PLAIN_HEX = Buffer.from(PLAINTEXT).toString('hex');

describe.each([
  ['revision2', 'user'],
  ['revision3', 'user'],
  ['revision3Latin1', 'pässwört€'],
  ['revision4Rc4', 'user'],
  ['revision4Aes', 'user'],
  ['revision4ClearMetadata', 'user'],
  ['revision5', 'user'],
  ['revision6', 'गुप्त'],
] as const)('%s', (name, userPassword) => {
  const vector = VECTORS[name];

  it('decrypts a stream with the user password', async () => {
    expect(await decryptStream(vector, userPassword)).toEqual(DECRYPTED);
  });

  it('decrypts a string with the owner password', async () => {
    const decryptor = await openVector(vector, 'owner');
    expect(toText(decryptor.decryptString(fromHex(vector.ciphertext), OBJECT_ID))).toBe(PLAINTEXT);
  });

  it('rejects a wrong password', async () => {
    await expect(openVector(vector, 'wrong')).rejects.toMatchObject({ code: 'incorrectPassword' });
  });

  it('asks for a password when none is given', async () => {
    await expect(openVector(vector)).rejects.toMatchObject({ code: 'passwordRequired' });
  });
});

it.each([
  [undefined, true],
  ['owner', true],
  ['wrong', false],
])('opens a file with an empty user password given password=%s', async (password, isPasswordCorrect) => {
  expect(await openVector(VECTORS.revision4OwnerOnly, password)).toMatchObject({
    requiresPassword: false,
    isPasswordCorrect,
  });
});

it('accepts a password whose accents are typed as combining marks', async () => {
  expect(await decryptStream(VECTORS.revision3Latin1, 'pässwört€'.normalize('NFD'))).toEqual(DECRYPTED);
});

it('accepts /P as an unsigned number', async () => {
  expect(await decryptStream(editDict(VECTORS.revision3, '/P -4', '/P 4294967292'), 'user')).toEqual(
    DECRYPTED,
  );
});

it('accepts /Length in bytes', async () => {
  expect(await decryptStream(editDict(VECTORS.revision3, '/Length 128', '/Length 16'), 'user')).toEqual(
    DECRYPTED,
  );
});

it.each(['', '/Length 40'])('finds a 128-bit key when the dictionary has %j', async (entry) => {
  expect(await decryptStream(editDict(VECTORS.revision3, '/Length 128', entry), 'user')).toEqual(DECRYPTED);
});

it('ignores an end-of-line marker after the last AES block', async () => {
  const vector = { ...VECTORS.revision4Aes, ciphertext: `${VECTORS.revision4Aes.ciphertext}0d0a` };
  expect(await decryptStream(vector, 'user')).toEqual(DECRYPTED);
});

it('leaves metadata as it is when /EncryptMetadata is false', async () => {
  const vector = { ...VECTORS.revision4ClearMetadata, ciphertext: PLAIN_HEX };
  expect(await decryptStream(vector, 'user', parseDict('<</Type/Metadata>>'))).toEqual(DECRYPTED);
});

it('leaves a stream with the /Identity crypt filter as it is', async () => {
  const vector = { ...VECTORS.revision4Aes, ciphertext: PLAIN_HEX };
  expect(await decryptStream(vector, 'user', parseDict('<</Filter/Crypt>>'))).toEqual(DECRYPTED);
});

it('decrypts a stream with the crypt filter that it names', async () => {
  const vector = editDict(VECTORS.revision4Aes, /\/StmF\s+\/StdCF/, '/StmF /Identity');
  const dict = parseDict('<</Filter[/Crypt]/DecodeParms[<</Name/StdCF>>]>>');
  expect(await decryptStream(vector, 'user', dict)).toEqual(DECRYPTED);
});

it('decrypts an embedded file with /EFF', async () => {
  const vector = editDict(VECTORS.revision4Aes, /\/StmF\s+\/StdCF/, '/StmF /Identity /EFF /StdCF');
  expect(await decryptStream(vector, 'user', parseDict('<</Type/EmbeddedFile>>'))).toEqual(DECRYPTED);
});

it('removes the /Crypt filter and keeps the others', async () => {
  const dict = parseDict('<</Filter[/Crypt/FlateDecode]>>');
  await decryptStream(VECTORS.revision4Aes, 'user', dict);
  expect(String(dict.get(PDFName.of('Filter')))).toBe('[ /FlateDecode ]');
});

it.each(['<</Filter/Adobe.PubSec/R 4>>', '<</Filter/Standard/R 7>>'])(
  'rejects %s as unsupported',
  async (encryptDict) => {
    await expect(openVector({ encryptDict })).rejects.toMatchObject({ code: 'unsupportedEncryption' });
  },
);

it('rejects a dictionary without /UE as corrupt', async () => {
  await expect(openVector(editDict(VECTORS.revision6, '/UE', '/XX'))).rejects.toMatchObject({
    code: 'corruptFile',
  });
});
