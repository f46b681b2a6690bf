import { RECENT_FILES_KEY, recentFilesCollection } from '@/features/library/libraryFile';
import { createLibraryStore, UNDO_TIMEOUT_MS } from '@/features/library/libraryStore';
import { recoverFiles } from '@/features/library/recoverFiles';
import { startLibrary } from '@/features/library/startLibrary';
import { readFileBytes, writeFileBytes } from '@/services/files/fileBytes';
import { createTestRuntime, createTestServices } from '../../support/createTestServices';
import {
  addLibraryFile,
  addLibraryRecords,
  createNewFile,
  createPdfBytes,
  listLibraryNames,
} from '../../support/libraryFixtures';

async function setUpLibrary() {
  const services = createTestServices();
  const runtime = await createTestRuntime(services);
  const file = await addLibraryFile(runtime, 'Notes.pdf');
  async function restartApp() {
    runtime.dispose();
    services.keyValueStore.isFull = false;
    const nextRuntime = await createTestRuntime(services);
    await startLibrary(nextRuntime);
    return nextRuntime;
  }
  return { ...services, runtime, file, library: runtime.getStore(createLibraryStore), restartApp };
}

describe('addFiles', () => {
  it('stores a file under an ASCII path, whatever its name', async () => {
    const { runtime } = await setUpLibrary();
    const file = await addLibraryFile(runtime, '../अंक 50% #1.pdf');
    expect(file).toMatchObject({ name: '../अंक 50% #1.pdf', uri: `library/${file.id}.pdf`, pageCount: 3 });
  });

  it('numbers a name that is taken, ignoring case', async () => {
    const { runtime } = await setUpLibrary();
    expect((await addLibraryFile(runtime, 'NOTES.pdf')).name).toBe('NOTES (2).pdf');
  });

  it('reads no record to make a name unique', async () => {
    const { restartApp, keyValueStore } = await setUpLibrary();
    await addLibraryFile(await restartApp(), 'Notes.pdf');
    expect(keyValueStore.readKeys.filter((key) => key.includes('libraryFile'))).toEqual([]);
  });

  it('adds no file when one move fails', async () => {
    const { runtime, library, fileStore, file } = await setUpLibrary();
    const newFile = await createNewFile(runtime, 'First.pdf');
    await expect(library.addFiles([newFile, { ...newFile, sourcePath: 'cache/absent' }])).rejects.toThrow();
    expect(listLibraryNames(runtime)).toEqual(['Notes.pdf']);
    expect(fileStore.listNames('library')).toEqual([`${file.id}.pdf`]);
  });
});

describe('renameFile', () => {
  it('keeps the new name and the extension after a restart', async () => {
    const { library, file, restartApp } = await setUpLibrary();
    await library.renameFile(file.id, ' 2026/27  फ़ॉर्म ');
    expect(listLibraryNames(await restartApp())).toEqual(['2026/27 फ़ॉर्म.pdf']);
  });

  it('lists the file once when the process ends before the old key is removed', async () => {
    const { library, file, restartApp, keyValueStore } = await setUpLibrary();
    jest.spyOn(keyValueStore, 'multiRemove').mockRejectedValue(new Error('killed'));
    await library.renameFile(file.id, 'Admit card');
    expect(listLibraryNames(await restartApp())).toEqual(['Admit card.pdf']);
  });
});

describe('deleteFiles', () => {
  it('frees the space when the time for Undo has passed', async () => {
    const { library, file, fileStore, clock } = await setUpLibrary();
    await library.deleteFiles([file.id]);
    clock.advanceTime(UNDO_TIMEOUT_MS);
    expect([...fileStore.listNames('library'), ...fileStore.listNames('trash')]).toEqual([]);
  });

  it('finishes at the next launch', async () => {
    const { library, file, fileStore, restartApp } = await setUpLibrary();
    await library.deleteFiles([file.id]);
    expect(listLibraryNames(await restartApp())).toEqual([]);
    expect(fileStore.listNames('trash')).toEqual([]);
  });

  it('restores the file at the next launch when the removal of its record was not stored', async () => {
    const { library, file, fileStore, keyValueStore, restartApp } = await setUpLibrary();
    jest.spyOn(keyValueStore, 'multiRemove').mockRejectedValue(new Error('killed'));
    await library.deleteFiles([file.id]);
    await restartApp();
    expect(readFileBytes(fileStore, file.uri)).toEqual(createPdfBytes());
  });

  it('frees the space of a file that cannot be moved to the trash', async () => {
    const { library, file, fileStore, clock } = await setUpLibrary();
    jest.spyOn(fileStore, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
    await library.deleteFiles([file.id]);
    clock.advanceTime(UNDO_TIMEOUT_MS);
    expect(fileStore.getFileSize(file.uri)).toBeNull();
  });
});

describe('undoDeletion', () => {
  it('keeps the record and the bytes past the timeout and a restart', async () => {
    const { library, file, fileStore, clock, restartApp } = await setUpLibrary();
    await (await library.deleteFiles([file.id])).undoDeletion();
    clock.advanceTime(UNDO_TIMEOUT_MS);
    expect(await (await restartApp()).getStore(createLibraryStore).getFiles([file.id])).toEqual([file]);
    expect(readFileBytes(fileStore, file.uri)).toEqual(createPdfBytes());
  });

  it('keeps the file when the process ends before its record is stored', async () => {
    const { library, file, keyValueStore, restartApp } = await setUpLibrary();
    const deletion = await library.deleteFiles([file.id]);
    keyValueStore.isFull = true;
    await deletion.undoDeletion();
    expect(await recoverFiles(await restartApp(), 'Recovered file')).toBe(1);
  });

  it('returns false after the timeout', async () => {
    const { library, file, clock } = await setUpLibrary();
    const deletion = await library.deleteFiles([file.id]);
    clock.advanceTime(UNDO_TIMEOUT_MS);
    expect(await deletion.undoDeletion()).toBe(false);
  });
});

describe('markOpened', () => {
  it('keeps the last 20 ids, latest first and without repeats', async () => {
    const { runtime, library } = await setUpLibrary();
    await addLibraryRecords(runtime, 21);
    for (let number = 1; number <= 21; number++) await library.markOpened(`file${number}`);
    await library.markOpened('file20');
    const { fileIds } = (await runtime.repository
      .getCollection(recentFilesCollection)
      .read(RECENT_FILES_KEY))!;
    expect(fileIds).toHaveLength(20);
    expect([...fileIds.slice(0, 3), fileIds.at(-1)]).toEqual(['file20', 'file21', 'file19', 'file2']);
  });
});

describe('recoverFiles', () => {
  it('lists the stored files again after the index is lost', async () => {
    const { keyValueStore, restartApp } = await setUpLibrary();
    keyValueStore.values.clear();
    const runtime = await restartApp();
    await recoverFiles(runtime, 'Recovered file');
    expect(listLibraryNames(runtime)).toEqual(['Recovered file.pdf']);
  });

  it('does not bring back a deleted file', async () => {
    const { runtime, library, file } = await setUpLibrary();
    await library.deleteFiles([file.id]);
    expect(await recoverFiles(runtime, 'Recovered file')).toBe(0);
  });

  it('keeps a file that it cannot identify', async () => {
    const { runtime, fileStore } = await setUpLibrary();
    writeFileBytes(fileStore, 'library/unknown.bin', new Uint8Array(5));
    await recoverFiles(runtime, 'Recovered file');
    expect(fileStore.getFileSize('library/unknown.bin')).toBe(5);
  });
});
