import { inspectPdf } from '@/services/pdf/inspectPdf';
import { buildPdf } from '@/test/support/pdf/buildPdf';
import { encryptPdf } from '@/test/support/pdf/fixtures';
import { withInputFiles } from '@/test/support/pdf/runPdfTool';

const inspectBytes = (bytes: Uint8Array, password?: string) =>
  withInputFiles([bytes], (services, [path]) => inspectPdf(services, path, password));

describe('inspectPdf', () => {
  it('counts the pages of a plain file', async () => {
    expect(await inspectBytes(buildPdf())).toEqual({
      pageCount: 3,
      isEncrypted: false,
      requiresPassword: false,
      isSigned: false,
    });
  });

  it.each([
    ['', undefined, { pageCount: 3, requiresPassword: false }],
    ['secret', undefined, { pageCount: null, requiresPassword: true }],
    ['secret', 'secret', { pageCount: 3, requiresPassword: true }],
  ])('describes a file with userPassword=%j given password=%j', async (userPassword, password, expected) => {
    expect(await inspectBytes(await encryptPdf(buildPdf(), userPassword), password)).toMatchObject({
      ...expected,
      isEncrypted: true,
    });
  });

  it('rejects an incorrect password', async () => {
    await expect(inspectBytes(await encryptPdf(buildPdf(), 'secret'), 'wrong')).rejects.toMatchObject({
      code: 'incorrectPassword',
    });
  });

  it.each([
    ['/V<</ByteRange[0 1 2 3]>>', true],
    ['', false],
  ])('with a signature field that has entries=%j, returns isSigned=%s', async (entries, isSigned) => {
    const input = buildPdf({ catalog: `/AcroForm<</Fields[<</Kids[<</FT/Sig${entries}>>]>>]>>` });
    expect((await inspectBytes(input)).isSigned).toBe(isSigned);
  });
});
