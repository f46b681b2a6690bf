import { findFileUses } from '@/features/attachments/findFileUses';
import { createTaskStore } from '@/features/tasks/taskStore';
import { createTestRuntime, createTestServices } from '@/test/support/createTestServices';
import { createTestBlock, saveBlocks } from '@/test/support/plannerFixtures';
import { createTask, toStoredInstant } from '../tasks/createTask';

async function setUpRecords() {
  const services = createTestServices();
  const runtime = await createTestRuntime(services);
  const fileIds = ['file'];
  const tasks = [
    createTask({ id: 'open', fileIds }),
    createTask({ id: 'other', fileIds: ['otherFile'] }),
    createTask({ id: 'recent', fileIds, done: true, doneAt: toStoredInstant('2027-01-02T09:00') }),
    createTask({ id: 'old', fileIds, done: true, doneAt: toStoredInstant('2024-05-01T09:00') }),
  ];
  await Promise.all(tasks.map(runtime.getStore(createTaskStore).saveTask));
  const dates = ['2024-05-01', '2027-01-10', '2027-01-11', '2027-09-01'] as const;
  await saveBlocks(
    runtime,
    dates.map((date) => createTestBlock({ date, fileIds })),
  );
  return { services, runtime: await createTestRuntime(services) };
}

it('finds open tasks, then recently done tasks', async () => {
  const { tasks } = await findFileUses((await setUpRecords()).runtime, ['file']);
  expect(tasks.map(({ id }) => id)).toEqual(['open', 'recent']);
});

it('finds planned blocks, then recent blocks', async () => {
  const { blocks } = await findFileUses((await setUpRecords()).runtime, ['file']);
  expect(blocks.map(({ date }) => date)).toEqual(['2027-01-11', '2027-09-01', '2027-01-10']);
});

it('reads no record older than 30 days', async () => {
  const { services, runtime } = await setUpRecords();
  await findFileUses(runtime, ['file']);
  expect(services.keyValueStore.readKeys.filter((key) => key.includes('2024-'))).toEqual([]);
});
