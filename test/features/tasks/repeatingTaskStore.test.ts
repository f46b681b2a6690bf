import { taskCollection } from '@/features/tasks/task';
import { createTaskStore } from '@/features/tasks/taskStore';
import { createTestRuntime, createTestServices } from '@/test/support/createTestServices';
import { FaultInjector } from '@/test/support/FaultInjector';
import { createRepeatingTask, toStoredInstant } from './createTask';

const DAILY_TASK = { ...createRepeatingTask('daily', '2027-01-11T14:00'), fileIds: ['file'] };
const TOMORROW_AT = toStoredInstant('2027-01-12T14:00');

async function openStore(services = createTestServices()) {
  const runtime = await createTestRuntime(services);
  const store = runtime.getStore(createTaskStore);
  const collection = runtime.repository.getCollection(taskCollection);
  const readStates = async () =>
    (await collection.readMany(collection.listKeys())).map(({ done, dueAt }) => ({ done, dueAt }));
  return { services, store, readStates };
}

async function setUpDailyTask() {
  const context = await openStore();
  await context.store.saveTask(DAILY_TASK);
  return context;
}

const COMPLETED_STATES = [
  { done: true, dueAt: DAILY_TASK.dueAt },
  { done: false, dueAt: TOMORROW_AT },
];

it('leaves one done copy and one next occurrence', async () => {
  const { store, readStates } = await setUpDailyTask();
  await store.setTaskDone('task', true);
  expect(await readStates()).toEqual(COMPLETED_STATES);
});

it('keeps the id, the reminder lead and the attachments on the next occurrence', async () => {
  const { store } = await setUpDailyTask();
  await store.setTaskDone('task', true);
  expect(await store.readOpenTasks()).toMatchObject([{ id: 'task', reminderLeadMin: 15, fileIds: ['file'] }]);
});

it('completes an occurrence once after a double tap', async () => {
  const { store, readStates } = await setUpDailyTask();
  await store.completeTask(DAILY_TASK).write;
  await store.completeTask(DAILY_TASK).write;
  expect(await readStates()).toEqual(COMPLETED_STATES);
});

it('removes the done copy on Undo', async () => {
  const { store, readStates } = await setUpDailyTask();
  await store.completeTask(DAILY_TASK).undoCompletion();
  expect(await readStates()).toEqual([{ done: false, dueAt: DAILY_TASK.dueAt }]);
});

it('leaves one next occurrence after Undo and redo', async () => {
  const { store, readStates } = await setUpDailyTask();
  await store.completeTask(DAILY_TASK).undoCompletion();
  await store.setTaskDone('task', true);
  expect(await readStates()).toEqual(COMPLETED_STATES);
});

it('leaves one next occurrence after the done copy is reopened and completed', async () => {
  const { store, readStates } = await setUpDailyTask();
  const copyId = `task_${Date.parse(DAILY_TASK.dueAt!)}`;
  await store.setTaskDone('task', true);
  await store.setTaskDone(copyId, false);
  await store.setTaskDone(copyId, true);
  expect(await readStates()).toEqual(COMPLETED_STATES);
});

it.each([0, 1])(
  'leaves one next occurrence when completed again after a kill at writeIndex=%i',
  async (writeIndex) => {
    const { services } = await setUpDailyTask();
    const injector = new FaultInjector(services, 'kill', writeIndex);
    void (await openStore(injector.services)).store.setTaskDone('task', true);
    await injector.kill;
    services.clock.advanceTime(60_000);
    const { store, readStates } = await openStore(services);
    await store.setTaskDone('task', true);
    expect(await readStates()).toEqual(COMPLETED_STATES);
  },
);
