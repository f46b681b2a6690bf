import { PDF } from '@libpdf/core';
import { PDFString } from 'pdf-lib/cjs';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import { decryptToTemporaryFile } from '@/services/pdf/security/decryptToTemporaryFile';
import { getOutput, readBytes, runTool, services, writeInput } from '@/test/services/image/imageToolHarness';
import { encryptPdf } from '@/test/support/pdf/fixtures';
import { drawPdf, readPageTexts } from '@/test/support/pdf/renderPdf';

const MARKER = 'SECRET';

function createStatement(): Promise<Uint8Array> {
  return drawPdf((pdf) => {
    const { context, catalog } = pdf;
    pdf.addPage().drawText('Balance');
    context.trailerInfo.Info = context.register(context.obj({ Title: PDFString.of(MARKER) }));
    const stream = context.stream(MARKER, { Type: 'Metadata', Note: PDFString.of(MARKER) });
    catalog.set(context.obj('Metadata'), context.register(stream));
    catalog.set(
      context.obj('Notes'),
      context.obj([[PDFString.of(MARKER)], context.register(PDFString.of(MARKER))]),
    );
  });
}

async function createProtectedPdf(newPassword: string): Promise<Buffer> {
  return (await getOutput('protectPdf', await createStatement(), { newPassword })).bytes;
}

async function protectWithPeer(userPassword: string): Promise<Uint8Array> {
  return encryptPdf(await createStatement(), userPassword);
}

describe('protectPdf', () => {
  it('writes a file that does not open without the password', async () => {
    await expect(readPageTexts(await createProtectedPdf('1234'))).rejects.toThrow(/password/i);
  });

  it.each(['1234', 'गुप्त-Pa55', ' two words ', '\u095bरूरी', 'क्\u200dष12', '🔒'.repeat(20), 'क'.repeat(32)])(
    'writes a file that PDFium opens with password=%s',
    async (password) => {
      expect(await readPageTexts(await createProtectedPdf(password), password)).toEqual(['Balance']);
    },
  );

  it('writes a file that opens with the normalized password', async () => {
    expect(await readPageTexts(await createProtectedPdf('\u095bरूरी'), 'ज\u093cरूरी')).toEqual(['Balance']);
  });

  it('uses AES-256 at revision 6', async () => {
    const pdf = await PDF.load(await createProtectedPdf('1234'), { credentials: '1234' });
    expect(pdf.getSecurity()).toMatchObject({ algorithm: 'AES-256', revision: 6 });
  });

  it('leaves no readable string or stream', async () => {
    const hexMarker = Buffer.from(MARKER).toString('hex');
    expect((await createProtectedPdf('1234')).toString('latin1')).not.toMatch(
      new RegExp(`${MARKER}|${hexMarker}`, 'i'),
    );
  });

  it('keeps the title', async () => {
    expect((await PDF.load(await createProtectedPdf('1234'), { credentials: '1234' })).getTitle()).toBe(
      MARKER,
    );
  });

  it('replaces an existing password', async () => {
    const { bytes } = await getOutput(
      'protectPdf',
      await createProtectedPdf('old1'),
      { newPassword: 'new1' },
      'old1',
    );
    expect(await readPageTexts(bytes, 'new1')).toEqual(['Balance']);
  });

  it('keeps a stream of several chunks intact', async () => {
    const attachment = Buffer.alloc(2_500_001, 'abcdefg');
    const input = await drawPdf((pdf) => {
      pdf.addPage();
      pdf.catalog.set(pdf.context.obj('Data'), pdf.context.register(pdf.context.stream(attachment)));
    });
    const protectedFile = await getOutput('protectPdf', input, { newPassword: '1234' });
    expect((await getOutput('unlockPdf', protectedFile.bytes, {}, '1234')).bytes.includes(attachment)).toBe(
      true,
    );
  });
});

describe('unlockPdf', () => {
  it.each([
    { userPassword: 'user', password: 'user' },
    { userPassword: 'user', password: 'owner' },
    { userPassword: '', password: '' },
  ])('removes the encryption given %j', async ({ userPassword, password }) => {
    const { bytes } = await getOutput('unlockPdf', await protectWithPeer(userPassword), {}, password);
    const pdf = await PDF.load(bytes);
    expect([pdf.isEncrypted, pdf.getTitle(), await readPageTexts(bytes)]).toEqual([
      false,
      MARKER,
      ['Balance'],
    ]);
  });

  it.each(['user', ''])(
    'fails without output for a wrong password when userPassword=%j',
    async (userPassword) => {
      const result = await runTool('unlockPdf', await protectWithPeer(userPassword), {}, 'wrong');
      expect(result).toMatchObject({ error: { code: 'incorrectPassword' }, outputs: [] });
    },
  );

  it('reports a file that is not encrypted', async () => {
    expect((await runTool('unlockPdf', await createStatement())).error?.code).toBe('notEncrypted');
  });
});

describe.each([
  ['addWatermark', { text: 'DRAFT' }],
  ['addPageNumbers', {}],
  ['editMetadata', { title: 'New' }],
  ['compressPdf', {}],
] as const)('%s', (toolId, options) => {
  it('keeps the password of its input', async () => {
    const { bytes } = await getOutput(toolId, await protectWithPeer('user'), options, 'user');
    await expect(readPageTexts(bytes)).rejects.toThrow(/password/i);
    expect((await readPageTexts(bytes, 'user'))[0]).toContain('Balance');
  });
});

describe('decryptToTemporaryFile', () => {
  const decrypt = (path: string, password?: string) =>
    decryptToTemporaryFile({ services, checkpoint: createCheckpoint() }, { path, password });

  it('returns a copy that opens without a password', async () => {
    const { path } = await decrypt(await writeInput(await createProtectedPdf('1234')), '1234');
    expect(await readPageTexts(readBytes(path))).toEqual(['Balance']);
  });

  it('deletes the copy on release', async () => {
    const file = await decrypt(await writeInput(await createProtectedPdf('1234')), '1234');
    file.release();
    expect(services.fileStore.getFileSize(file.path)).toBeNull();
  });

  it('never deletes an unencrypted input', async () => {
    const path = await writeInput(await createStatement());
    (await decrypt(path)).release();
    expect(await readPageTexts(readBytes(path))).toEqual(['Balance']);
  });
});
