import { unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { readFileBytes, writeFileBytes } from '@/services/files/fileBytes';
import { writeZip } from '@/services/files/writeZip';
import { createTestServices } from '../../support/createTestServices';

const OUTPUT_PATH = 'cache/output.zip';
const ENTRIES = [{ name: 'अंक.pdf', path: 'input' }];

function createStoreWithInput(sizeBytes: number) {
  const { fileStore } = createTestServices();
  const bytes = randomBytes(sizeBytes);
  writeFileBytes(fileStore, 'input', bytes);
  return { fileStore, bytes };
}

it.each([0, 1, 65_532, 1_000_001])('keeps every byte of an entry with sizeBytes=%d', async (sizeBytes) => {
  const { fileStore, bytes } = createStoreWithInput(sizeBytes);
  await writeZip(fileStore, ENTRIES, OUTPUT_PATH);
  expect(bytes.equals(unzipSync(readFileBytes(fileStore, OUTPUT_PATH))['अंक.pdf']!)).toBe(true);
});

it('records the CRC of an entry in the central directory', async () => {
  const { fileStore, bytes } = createStoreWithInput(200_001);
  await writeZip(fileStore, ENTRIES, OUTPUT_PATH);
  const archive = Buffer.from(readFileBytes(fileStore, OUTPUT_PATH));
  expect(archive.readUInt32LE(archive.lastIndexOf('PK\x01\x02') + 16)).toBe(crc32(bytes));
});

it('reports progress after each chunk', async () => {
  const { fileStore } = createStoreWithInput(4 * 65_532);
  const fractions: number[] = [];
  await writeZip(fileStore, ENTRIES, OUTPUT_PATH, { onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

it('rejects with interrupted when it is cancelled', async () => {
  const { fileStore } = createStoreWithInput(500_000);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(writeZip(fileStore, ENTRIES, OUTPUT_PATH, options)).rejects.toMatchObject({
    code: 'interrupted',
  });
});

it('rejects when a write fails', async () => {
  const { fileStore } = createStoreWithInput(500_000);
  const options = { onProgress: () => fileStore.setFreeBytes(0) };
  await expect(writeZip(fileStore, ENTRIES, OUTPUT_PATH, options)).rejects.toThrow('ENOSPC');
});

it('rejects with fileTooLarge when the contents need ZIP64', async () => {
  const { fileStore } = createStoreWithInput(1);
  const largeStore = { ...fileStore, getFileSize: () => 2 ** 32 };
  await expect(writeZip(largeStore, ENTRIES, OUTPUT_PATH)).rejects.toMatchObject({ code: 'fileTooLarge' });
});
