import { Directory, File, Paths } from 'expo-file-system';
import { createDeviceFileStore } from '@/services/device/createDeviceFileStore';
import { readFileBytes, writeFileBytes } from '@/services/files/fileBytes';

// expo-file-system ships an in-memory implementation of its native module for Jest.
const fileStore = createDeviceFileStore();
const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

it.each([
  ['library/a.pdf', 'file:///mock/document/library/a.pdf'],
  ['cache/temporary/a.pdf', 'file:///mock/cache/temporary/a.pdf'],
  ['library/[a].pdf', 'file:///mock/document/library/%5Ba%5D.pdf'],
])('resolves %s to %s', (path, expectedUri) => {
  expect(fileStore.getUri(path)).toBe(expectedUri);
});

it('creates the file and its parent directories before opening it for writing', () => {
  const create = jest.spyOn(File.prototype, 'create');
  const open = jest.spyOn(File.prototype, 'open');
  writeFileBytes(fileStore, 'library/a.pdf', BYTES);
  expect(create).toHaveBeenCalledWith({ intermediates: true, overwrite: true });
  expect(open).toHaveBeenCalledWith('w');
});

it('replaces the contents of an existing file', () => {
  writeFileBytes(fileStore, 'a.pdf', BYTES);
  writeFileBytes(fileStore, 'a.pdf', Uint8Array.of(9));
  expect([...readFileBytes(fileStore, 'a.pdf')]).toEqual([9]);
});

it.each([
  [1, 2, [2, 3]],
  [3, 10, [4, 5]],
  [7, 1, []],
])('reads offset=%i length=%i', (offset, length, expectedBytes) => {
  writeFileBytes(fileStore, 'a.pdf', BYTES);
  expect([...fileStore.openReader('a.pdf').readBytes(offset, length)]).toEqual(expectedBytes);
});

it('returns null as the size of a missing file', () => {
  expect(fileStore.getFileSize('missing.pdf')).toBeNull();
});

it('lists nothing in a missing directory', () => {
  expect(fileStore.listNames('missing')).toEqual([]);
});

it('moves a file into a directory that does not exist yet', async () => {
  writeFileBytes(fileStore, 'cache/a.pdf', BYTES);
  await fileStore.moveFile('cache/a.pdf', 'library/b.pdf');
  expect([fileStore.getFileSize('cache/a.pdf'), fileStore.listNames('library')]).toEqual([null, ['b.pdf']]);
});

it('keeps the source of an import', async () => {
  writeFileBytes(fileStore, 'cache/a.pdf', BYTES);
  await fileStore.importFile('file:///mock/cache/a.pdf', 'inputs/b.pdf');
  expect([fileStore.getFileSize('cache/a.pdf'), fileStore.getFileSize('inputs/b.pdf')]).toEqual([5, 5]);
});

it('reads the source as a stream when the copy is empty', async () => {
  writeFileBytes(fileStore, 'cache/a.pdf', BYTES);
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => destination.create());
  await fileStore.importFile('file:///mock/cache/a.pdf', 'inputs/b.pdf');
  expect([...readFileBytes(fileStore, 'inputs/b.pdf')]).toEqual([1, 2, 3, 4, 5]);
});

it('deletes a directory with its contents', () => {
  writeFileBytes(fileStore, 'inputs/a.pdf', BYTES);
  fileStore.deletePath('inputs');
  expect(new Directory(Paths.document, 'inputs').exists).toBe(false);
});

it('ignores the deletion of a missing path', () => {
  expect(() => fileStore.deletePath('missing.pdf')).not.toThrow();
});

it('reports the available disk space', () => {
  expect(fileStore.getFreeBytes()).toBe(500_000_000);
});
