import { createChecklistStore } from '@/features/applications/checklistStore';
import { startApplications } from '@/features/applications/startApplications';
import { createTaskStore } from '@/features/tasks/taskStore';
import { createTestRuntime } from '@/test/support/createTestServices';
import { addChecklist, PHOTO } from './checklistFixtures';

async function setUpCheckedPhoto() {
  const runtime = await createTestRuntime();
  const { task, store, documents } = await addChecklist(runtime, { name: 'Photo', requirement: PHOTO });
  const documentId = documents[0]!.id;
  await store.checkDocument(task.id, documentId, 'file1');
  return { runtime, task, store, documentId, taskStore: runtime.getStore(createTaskStore) };
}

it('unchecks a document whose requirement changes', async () => {
  const { task, store, documentId } = await setUpCheckedPhoto();
  await store.updateDocument(task.id, documentId, {
    name: 'Photo',
    requirement: { ...PHOTO, maxSizeKb: 40 },
  });
  expect(await store.readDocuments(task.id)).toMatchObject([{ fileId: null }]);
});

it('keeps a renamed document checked', async () => {
  const { task, store, documentId } = await setUpCheckedPhoto();
  await store.updateDocument(task.id, documentId, { name: 'My photo', requirement: { ...PHOTO } });
  expect(await store.readDocuments(task.id)).toMatchObject([{ name: 'My photo', fileId: 'file1' }]);
});

it('has the checklist again when the deletion of its task is undone', async () => {
  const { task, store, taskStore } = await setUpCheckedPhoto();
  await taskStore.deleteTask(task.id);
  await taskStore.saveTask(task);
  expect(await store.findTaskIds(['file1'])).toEqual([task.id]);
});

it('removes the checklist of a deleted task at the next launch', async () => {
  const { runtime, task, taskStore } = await setUpCheckedPhoto();
  await taskStore.deleteTask(task.id);
  const nextRuntime = await createTestRuntime(runtime.services);
  await startApplications(nextRuntime);
  expect(await nextRuntime.getStore(createChecklistStore).readDocuments(task.id)).toEqual([]);
});

it('keeps the checklist of a done task at the next launch', async () => {
  const { runtime, task, taskStore } = await setUpCheckedPhoto();
  await taskStore.setTaskDone(task.id, true);
  const nextRuntime = await createTestRuntime(runtime.services);
  await startApplications(nextRuntime);
  expect(await nextRuntime.getStore(createChecklistStore).readDocuments(task.id)).toMatchObject([
    { name: 'Photo', requirement: PHOTO, fileId: 'file1' },
  ]);
});

it('holds at most 30 documents', async () => {
  const drafts = Array(31).fill({ name: 'Photo', requirement: PHOTO });
  expect((await addChecklist(await createTestRuntime(), ...drafts)).documents).toHaveLength(30);
});
