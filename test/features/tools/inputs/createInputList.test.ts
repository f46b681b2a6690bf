import { createInputList } from '@/features/tools/inputs/createInputList';
import type { FileKind } from '@/services/tools/ToolDefinition';
import { createTestRuntime, createTestServices } from '../../../support/createTestServices';
import type { QueuedFile } from '../../../support/FakeFilePicker';
import {
  createCorruptPdfInput,
  createPdfInput,
  createPhotoInput,
  createProtectedPdfInput,
} from '../../../support/toolInputs';

async function setUpList(kind: FileKind = 'pdf', maxFileCount = 20) {
  const services = createTestServices();
  const list = createInputList(await createTestRuntime(services), kind, maxFileCount);
  async function pickFiles(...files: QueuedFile[]) {
    services.filePicker.queueSelection(...files);
    await list.addFiles(await services.filePicker.pickDocuments());
    return list.store.getState().inputs;
  }
  const listNames = () => list.store.getState().inputs.map(({ name }) => name);
  return { list, pickFiles, listNames, fileStore: services.fileStore };
}

it('identifies a PDF by content and reads its page count', async () => {
  const { pickFiles } = await setUpList();
  expect(await pickFiles(await createPdfInput('DOC-20270111', 3))).toMatchObject([
    { name: 'DOC-20270111', pageCount: 3, path: expect.stringMatching(/^inputs\/\w+\.pdf$/) },
  ]);
});

it('marks an undecodable image and keeps the others', async () => {
  const { pickFiles } = await setUpList('image');
  const photo = await createPhotoInput('a.jpg');
  const inputs = await pickFiles({ name: 'b.jpg', bytes: photo.bytes.slice(0, 40) }, photo);
  expect(inputs.map(({ failure }) => failure?.code)).toEqual(['corruptFile', undefined]);
});

it('marks a corrupt PDF', async () => {
  const { pickFiles } = await setUpList();
  expect(await pickFiles(createCorruptPdfInput('a.pdf'))).toMatchObject([
    { failure: { code: 'corruptFile' } },
  ]);
});

it('refuses a file over 200 MB without copying it', async () => {
  const { pickFiles, fileStore } = await setUpList();
  const importFile = jest.spyOn(fileStore, 'importFile');
  const [input] = await pickFiles({ ...(await createPdfInput('a.pdf')), sizeBytes: 200 * 1024 * 1024 + 1 });
  expect(input.failure?.code).toBe('fileTooLarge');
  expect(importFile).not.toHaveBeenCalled();
});

it('marks a file that does not fit on the disk', async () => {
  const { pickFiles, fileStore } = await setUpList();
  fileStore.setFreeBytes(0);
  expect(await pickFiles(await createPdfInput('a.pdf'))).toMatchObject([
    { failure: { code: 'notEnoughSpace' } },
  ]);
});

it('takes the first 20 of 21 files', async () => {
  const { pickFiles, fileStore } = await setUpList();
  const { bytes } = await createPdfInput('a.pdf');
  const inputs = await pickFiles(
    ...Array.from({ length: 21 }, (_, index) => ({ name: `${index + 1}.pdf`, bytes })),
  );
  expect(inputs.at(-1)?.name).toBe('20.pdf');
  expect(fileStore.listNames('inputs')).toHaveLength(20);
});

it('replaces the file of a one-file list', async () => {
  const { pickFiles, listNames } = await setUpList('pdf', 1);
  await pickFiles(await createPdfInput('a.pdf'));
  await pickFiles(await createPdfInput('b.pdf'));
  expect(listNames()).toEqual(['b.pdf']);
});

it('keeps the file of a one-file list when the picker is cancelled', async () => {
  const { pickFiles, listNames } = await setUpList('pdf', 1);
  await pickFiles(await createPdfInput('a.pdf'));
  await pickFiles();
  expect(listNames()).toEqual(['a.pdf']);
});

it('moves an input', async () => {
  const { list, pickFiles, listNames } = await setUpList();
  await pickFiles(...(await Promise.all(['a', 'b', 'c'].map((name) => createPdfInput(name)))));
  list.moveInput(0, 2);
  expect(listNames()).toEqual(['b', 'c', 'a']);
});

it('unlocks every input that the password opens', async () => {
  const { list, pickFiles } = await setUpList();
  const passwords = ['1111', '2222', '1111'];
  await pickFiles(
    ...(await Promise.all(passwords.map((password) => createProtectedPdfInput('a.pdf', password)))),
  );
  await list.unlockInputs('1111');
  expect(list.store.getState().inputs.map(({ pageCount }) => pageCount)).toEqual([2, undefined, 2]);
});

it('deletes the copy of a removed input', async () => {
  const { list, pickFiles, fileStore } = await setUpList();
  const [input] = await pickFiles(await createPdfInput('a.pdf'));
  list.removeInput(input.id);
  expect(fileStore.listNames('inputs')).toEqual([]);
});

it('deletes the copy of a file that is still loading when the list is cleared', async () => {
  const { list, pickFiles, fileStore } = await setUpList();
  const { moveFile } = fileStore;
  fileStore.moveFile = (...paths) => (list.clearInputs(), moveFile(...paths));
  expect(await pickFiles(await createPdfInput('a.pdf'))).toEqual([]);
  expect(fileStore.listNames('inputs')).toEqual([]);
});
