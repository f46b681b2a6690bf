import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDeviceFileSharer } from '@/services/device/createDeviceFileSharer';
import { createDeviceFileStore } from '@/services/device/createDeviceFileStore';
import { writeFileBytes } from '@/services/files/fileBytes';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileStore = createDeviceFileStore();
const fileSharer = createDeviceFileSharer(fileStore);
const REPORT = { path: 'library/a1.pdf', name: 'report.pdf', mimeType: 'application/pdf' };
const downloads = new Directory(Paths.document, 'downloads');

const listDownloadNames = () => downloads.list().map((entry) => entry.name);

beforeEach(() => {
  writeFileBytes(fileStore, REPORT.path, Uint8Array.of(1, 2, 3));
  downloads.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(downloads);
});

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

it('shares a copy that has the sanitized display name', async () => {
  await fileSharer.shareFile({ ...REPORT, name: 'अंक 50%/#1.pdf' });
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(new File(uri)).toMatchObject({ name: 'अंक 50%_#1.pdf', size: 3 });
  expect(options).toEqual({ mimeType: 'application/pdf' });
});

it('escapes the characters of a name that Android rejects in a URI', async () => {
  await fileSharer.shareFile({ ...REPORT, name: 'Form [2^3].pdf' });
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/Form%20%5B2%5E3%5D\.pdf$/), {
    mimeType: 'application/pdf',
  });
});

it('numbers a saved file instead of overwriting', async () => {
  new File(downloads, 'report.pdf').create();
  await fileSharer.saveToDevice([REPORT, REPORT]);
  expect(listDownloadNames()).toEqual(['report.pdf', 'report (2).pdf', 'report (3).pdf']);
});

it('tries the next name when only the copy reveals a collision', async () => {
  const { copy } = File.prototype;
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementationOnce(copy)
    .mockRejectedValueOnce({ code: 'ERR_DESTINATION_ALREADY_EXISTS' });
  await fileSharer.saveToDevice([REPORT]);
  expect(listDownloadNames()).toEqual(['report (2).pdf']);
});

it('deletes its staged copies after saving', async () => {
  await fileSharer.saveToDevice([REPORT]);
  expect(fileStore.listNames('cache/temporary')).toEqual([]);
});

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('resolves to false on %s', async (code) => {
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code });
  expect(await fileSharer.saveToDevice([REPORT])).toBe(false);
});

it('rejects when the directory picker fails for another reason', async () => {
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('no activity'));
  await expect(fileSharer.saveToDevice([REPORT])).rejects.toThrow('no activity');
});
