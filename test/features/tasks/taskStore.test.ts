import { getTaskKey, taskCollection } from '@/features/tasks/task';
import { createTaskStore } from '@/features/tasks/taskStore';
import { createTestRuntime, createTestServices } from '@/test/support/createTestServices';
import { createTask, toStoredInstant } from './createTask';

async function setUpStore(services = createTestServices()) {
  const runtime = await createTestRuntime(services);
  const collection = runtime.repository.getCollection(taskCollection);
  return { services, collection, store: runtime.getStore(createTaskStore) };
}

function createDoneTask(id: string, localTime: string) {
  return createTask({ id, done: true, doneAt: toStoredInstant(localTime) });
}

it('moves a completed task to a key with its doneAt', async () => {
  const { store, collection } = await setUpStore();
  await store.saveTask(createTask());
  await store.setTaskDone('task', true);
  expect(collection.listKeys()).toEqual(['done/2027-01-11T05:10:00.000Z/task']);
});

it('keeps the reminder lead of a task that is reopened after a restart', async () => {
  const { store, services } = await setUpStore();
  const task = createTask({ dueAt: toStoredInstant('2027-01-11T14:00'), reminderLeadMin: 15 });
  await store.saveTask(task);
  await store.setTaskDone('task', true);
  const { store: restartedStore } = await setUpStore(services);
  await restartedStore.setTaskDone('task', false);
  expect(await restartedStore.readOpenTasks()).toEqual([task]);
});

it('keeps the stored task when an update violates the schema', async () => {
  const { store } = await setUpStore();
  await store.saveTask(createTask());
  await expect(
    store.saveTask({ ...createDoneTask('task', '2027-01-11T09:00'), title: '' }),
  ).rejects.toThrow();
  expect(await store.readOpenTasks()).toEqual([createTask()]);
});

it('counts done tasks by local date, both ends included', async () => {
  const { store } = await setUpStore();
  const times = ['2027-01-04T23:59', '2027-01-05T00:00', '2027-01-11T23:59', '2027-01-12T00:00'];
  for (const [index, time] of times.entries()) await store.saveTask(createDoneTask(String(index), time));
  expect(store.countDoneTasks('2027-01-05', '2027-01-11')).toBe(2);
});

it('reads no done task for the open tasks and the done count', async () => {
  const { store, services } = await setUpStore();
  await store.saveTask(createTask({ id: 'open' }));
  await store.saveTask(createDoneTask('done', '2027-01-11T09:00'));
  const { store: restartedStore } = await setUpStore(services);
  await restartedStore.readOpenTasks();
  restartedStore.countDoneTasks('2027-01-11', '2027-01-11');
  expect(services.keyValueStore.readKeys.filter((key) => key.includes('/task/'))).toEqual([
    'g1/task/open/open',
  ]);
});

describe('a task that a kill left under two keys', () => {
  async function setUpDuplicate() {
    const context = await setUpStore();
    for (const task of [createTask(), createDoneTask('task', '2027-01-11T09:00')]) {
      await context.collection.write(getTaskKey(task), task);
    }
    return context;
  }

  it('does not count as done', async () => {
    const { store } = await setUpDuplicate();
    expect(store.countDoneTasks('2027-01-11', '2027-01-11')).toBe(0);
  });

  it('has one key after it is completed again', async () => {
    const { store, collection } = await setUpDuplicate();
    await store.setTaskDone('task', true);
    expect(collection.listKeys()).toEqual(['done/2027-01-11T05:10:00.000Z/task']);
  });
});
