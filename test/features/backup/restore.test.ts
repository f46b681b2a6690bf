import { assert, asyncProperty, integer, nat } from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { FIVE_YEARS_DAY_COUNT, storeHistory } from '@/dev/sampleData/storeHistory';
import { commitRestore } from '@/features/backup/commitRestore';
import { createBackup } from '@/features/backup/createBackup';
import { stageBackup } from '@/features/backup/stageBackup';
import { createTaskStore } from '@/features/tasks/taskStore';
import { writeFileBytes } from '@/services/files/fileBytes';
import {
  createBackupBytes,
  listFilePaths,
  readSnapshot,
  restoreBackupBytes,
  runStartup,
} from '../../support/backupSupport';
import { createTestRuntime, createTestServices } from '../../support/createTestServices';

// Each file contains the ZIP signatures, as a PDF with an attached spreadsheet does.
const createFileBytes = (index: number) => strToU8(`%PDF ${index} PK\x07\x08 PK\x03\x04 PK\x05\x06`);

async function createPhone(dayCount = 2) {
  const services = createTestServices();
  await storeHistory(services, dayCount, createFileBytes);
  return services;
}

async function editBackup(editEntries: (entries: Record<string, Uint8Array>) => void) {
  const entries = unzipSync(await createBackupBytes(await createPhone()));
  editEntries(entries);
  return zipSync(entries);
}

const editManifest = (getChanges: (manifest: { entries: object[] }) => object) =>
  editBackup((entries) => {
    const manifest = JSON.parse(strFromU8(entries['manifest.json']));
    entries['manifest.json'] = strToU8(JSON.stringify({ ...manifest, ...getChanges(manifest) }));
  });

it('restores five years of data to equal records and identical files', async () => {
  const [oldPhone, newPhone] = [await createPhone(FIVE_YEARS_DAY_COUNT), await createPhone()];
  await restoreBackupBytes(newPhone, await createBackupBytes(oldPhone));
  const expectedSnapshot = await readSnapshot(oldPhone);
  expect(Object.keys(expectedSnapshot.files)).toHaveLength(2000);
  expect(await readSnapshot(newPhone)).toEqual(expectedSnapshot);
});

it('removes the replaced records from storage', async () => {
  const phone = await createPhone();
  await restoreBackupBytes(phone, await createBackupBytes(await createPhone()));
  expect([...phone.keyValueStore.values.keys()].filter((key) => key.startsWith('g1/'))).toEqual([]);
});

it('keeps the Library of the phone when the backup has no files', async () => {
  const phone = await createPhone();
  const { records, files } = await readSnapshot(phone);
  const libraryRecords = Object.fromEntries(
    Object.entries(records).filter(([key]) => key.startsWith('libraryFile/')),
  );
  await restoreBackupBytes(phone, await createBackupBytes(await createPhone(), false));
  expect(await readSnapshot(phone)).toMatchObject({ records: libraryRecords, files });
});

it('carries an unreadable record over as it is', async () => {
  const [oldPhone, newPhone] = [await createPhone(), await createPhone()];
  oldPhone.keyValueStore.values.set('g1/journal/2020-01-01', '{"text":"आधा');
  await restoreBackupBytes(newPhone, await createBackupBytes(oldPhone));
  expect(newPhone.keyValueStore.values.get('g2/journal/2020-01-01')).toBe('{"text":"आधा');
});

it('schedules the reminders of the backup in place of those of the phone', async () => {
  const [oldPhone, newPhone] = [createTestServices(), createTestServices()];
  for (const [phone, title] of [
    [oldPhone, 'Restored task'],
    [newPhone, 'Replaced task'],
  ] as const) {
    const runtime = await createTestRuntime(phone);
    await runtime
      .getStore(createTaskStore)
      .addTask({ title, dueAt: '2027-01-11T12:00:00.000Z', reminderLeadMin: 15 });
    await runStartup(phone);
  }
  await restoreBackupBytes(newPhone, await createBackupBytes(oldPhone));
  const titles = (await newPhone.notifier.getScheduledNotifications()).map(({ title }) => title);
  expect(titles.filter((title) => title.endsWith('task'))).toEqual(['Restored task']);
});

it('restores a backup that another program has compressed again', async () => {
  const [oldPhone, newPhone] = [await createPhone(), await createPhone()];
  await restoreBackupBytes(newPhone, zipSync(unzipSync(await createBackupBytes(oldPhone)), { level: 9 }));
  expect(await readSnapshot(newPhone)).toEqual(await readSnapshot(oldPhone));
});

it.each<[string, string, () => Promise<Uint8Array>]>([
  ['an empty file', 'notBackup', async () => new Uint8Array()],
  ['a PDF', 'notBackup', async () => strToU8('%PDF-1.7')],
  ['a ZIP without a manifest', 'notBackup', async () => zipSync({ 'photo.jpg': strToU8('data') })],
  ['the manifest of another app', 'notBackup', () => editManifest(() => ({ app: 'other' }))],
  ['a newer format', 'newerBackup', () => editManifest(() => ({ formatVersion: 99, entries: 'changed' }))],
  [
    'a truncated archive',
    'damagedBackup',
    async () => (await createBackupBytes(await createPhone())).slice(0, -200),
  ],
  ['a missing entry', 'damagedBackup', () => editBackup((entries) => delete entries['records/1.json'])],
  [
    'a changed entry',
    'damagedBackup',
    () => editBackup((entries) => (entries['records/1.json'] = strToU8('[["a/b","1"]]'))),
  ],
  [
    'an entry path outside its directory',
    'damagedBackup',
    () => editBackup((entries) => (entries['library/../../a.pdf'] = strToU8('a'))),
  ],
  [
    'an absolute entry path',
    'damagedBackup',
    () => editBackup((entries) => (entries['/a.pdf'] = strToU8('a'))),
  ],
  [
    'a manifest path outside the Library',
    'damagedBackup',
    () => editManifest(({ entries }) => ({ entries: [...entries, { name: 'inputs/a.pdf', checksum: '0' }] })),
  ],
  [
    'a records entry that inflates past the limit',
    'damagedBackup',
    () => editBackup((entries) => (entries['records/1.json'] = new Uint8Array(17_000_000))),
  ],
])('refuses %s with code=%s and changes nothing', async (_, code, createBytes) => {
  const phone = await createPhone();
  const expectedSnapshot = await readSnapshot(phone);
  await expect(restoreBackupBytes(phone, await createBytes())).rejects.toMatchObject({ code });
  expect(await readSnapshot(phone)).toEqual(expectedSnapshot);
});

it('refuses a backup with any one byte changed, or restores it exactly', async () => {
  const oldPhone = await createPhone(1);
  const bytes = await createBackupBytes(oldPhone);
  const restoredSnapshot = await readSnapshot(oldPhone);
  await assert(
    // The directory and the headers are at the two ends of the archive.
    asyncProperty(integer({ min: -700, max: 700 }), nat(7), async (offset, bitIndex) => {
      const changedBytes = bytes.slice();
      changedBytes[(offset + bytes.length) % bytes.length] ^= 1 << bitIndex;
      const phone = createTestServices();
      const error = await restoreBackupBytes(phone, changedBytes).catch((error) => error);
      if (error) expect(error.code).toMatch(/Backup$|^notEnoughSpace$/);
      expect(await readSnapshot(phone)).toEqual(error ? { records: {}, files: {} } : restoredSnapshot);
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('leaves no file when a backup is cancelled', async () => {
  const phone = await createPhone();
  const expectedPaths = listFilePaths(phone.fileStore);
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: (fraction: number) => fraction > 0.5 && controller.abort(),
  };
  await expect(createBackup(await createTestRuntime(phone), true, options)).rejects.toMatchObject({
    code: 'interrupted',
  });
  expect(listFilePaths(phone.fileStore)).toEqual(expectedPaths);
});

it('changes nothing when a restore is cancelled', async () => {
  const phone = await createPhone();
  const expectedSnapshot = await readSnapshot(phone);
  const runtime = await createTestRuntime(phone);
  writeFileBytes(phone.fileStore, 'picked.zip', await createBackupBytes(await createPhone()));
  const backup = await stageBackup(runtime, 'picked.zip');
  phone.fileStore.deletePath('picked.zip');
  await expect(commitRestore(runtime, backup, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'interrupted',
  });
  expect(await readSnapshot(phone)).toEqual(expectedSnapshot);
});

it('counts a record that the system cannot read', async () => {
  const phone = await createPhone();
  const multiGet = phone.keyValueStore.multiGet.bind(phone.keyValueStore);
  phone.keyValueStore.multiGet = (keys) =>
    keys.includes('g1/journal/2027-01-11') ? Promise.reject(new Error('Row too big')) : multiGet(keys);
  expect(await createBackup(await createTestRuntime(phone), true)).toMatchObject({ skippedRecordCount: 1 });
});
