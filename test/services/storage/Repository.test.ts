import { number, object } from 'yup';
import { MemoryKeyValueStore } from '@/dev/MemoryKeyValueStore';
import { Repository } from '@/services/storage/Repository';
import { NewerFormatError } from '@/services/storage/storageHeader';

const counterCollection = { name: 'counter', schema: object({ count: number().min(0).required() }) };

async function openCounters(keyValueStore: MemoryKeyValueStore) {
  const repository = await Repository.open(keyValueStore);
  const problems: string[] = [];
  repository.setProblemListener((problem) => problems.push(problem));
  return { counters: repository.getCollection(counterCollection), problems };
}

function createStore(values: Record<string, string> = {}) {
  return new MemoryKeyValueStore(new Map(Object.entries(values)));
}

beforeEach(() => jest.useFakeTimers({ now: 1000 }));
afterEach(() => jest.useRealTimers());

it('reads a record after a restart', async () => {
  const store = createStore();
  await (await openCounters(store)).counters.write('a', { count: 1 });
  expect(await (await openCounters(store)).counters.read('a')).toEqual({ count: 1 });
});

it('lists the keys with a prefix in order without reading a value', async () => {
  const store = createStore({ 'g1/counter/b/2': '{}', 'g1/counter/a/1': '{}', 'g1/counter/b/1': '{}' });
  const { counters } = await openCounters(store);
  expect(counters.listKeys('b/')).toEqual(['b/1', 'b/2']);
  expect(store.readKeys).toEqual(['header']);
});

it('applies concurrent updates of an unread record one after another', async () => {
  const { counters } = await openCounters(createStore({ 'g1/counter/a': '{"count":1}' }));
  const incrementCount = () => counters.update('a', (counter) => ({ count: counter!.count + 1 }));
  await Promise.all([incrementCount(), incrementCount()]);
  expect(await counters.read('a')).toEqual({ count: 3 });
});

it('rejects a value that violates the schema', async () => {
  const { counters } = await openCounters(createStore());
  await expect(counters.write('a', { count: -1 })).rejects.toThrow(
    'count must be greater than or equal to 0',
  );
});

it('refuses to open a newer format', async () => {
  const store = createStore({ header: '{"formatVersion":99,"generation":1}' });
  await expect(Repository.open(store)).rejects.toThrow(NewerFormatError);
});

it.each([undefined, '{"formatVer'])('finds the records when the header is %p', async (headerText) => {
  const store = createStore({ 'g3/counter/a': '{"count":1}', ...(headerText && { header: headerText }) });
  expect(await (await openCounters(store)).counters.read('a')).toEqual({ count: 1 });
});

describe('a failed write', () => {
  async function failWrite() {
    const store = createStore({ 'g1/counter/old': '{"count":1}' });
    const opened = await openCounters(store);
    store.isFull = true;
    const isDurable = await opened.counters.write('a', { count: 1 });
    return { ...opened, store, isDurable };
  }

  it('resolves to false', async () => {
    expect((await failWrite()).isDurable).toBe(false);
  });

  it('keeps the value in memory', async () => {
    const { counters } = await failWrite();
    expect(await counters.read('a')).toEqual({ count: 1 });
  });

  it('is reported once while the retries fail', async () => {
    const { problems } = await failWrite();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(problems).toEqual(['writeFailed']);
  });

  it('is retried', async () => {
    const { store } = await failWrite();
    store.isFull = false;
    await jest.advanceTimersByTimeAsync(5000);
    expect(store.values.get('g1/counter/a')).toBe('{"count":1}');
  });

  it('holds back a later removal', async () => {
    const { store, counters } = await failWrite();
    await counters.remove('old');
    expect(store.values.has('g1/counter/old')).toBe(true);
  });
});

describe.each(['{"count":', '{"count":"many"}'])('the unreadable record %s', (text) => {
  const createDamagedStore = () => createStore({ 'g1/counter/a': text, 'g1/counter/b': '{"count":2}' });

  it('is skipped and reported', async () => {
    const { counters, problems } = await openCounters(createDamagedStore());
    expect(await counters.readMany(['a', 'b'])).toEqual([{ count: 2 }]);
    expect(problems).toEqual(['unreadableRecord']);
  });

  it('is not overwritten', async () => {
    const store = createDamagedStore();
    await (await openCounters(store)).counters.write('a', { count: 0 });
    expect(store.values.get('g1/counter/a')).toBe(text);
  });

  it('is kept under another key when it is set aside', async () => {
    const store = createDamagedStore();
    const { counters } = await openCounters(store);
    await counters.load(['a']);
    await counters.setAside('a');
    await counters.write('a', { count: 0 });
    expect(store.values.get('g1/unreadable/counter/a/1000')).toBe(text);
    expect(store.values.get('g1/counter/a')).toBe('{"count":0}');
  });
});

it('reads the other records when one value fails the batch', async () => {
  const store = createStore({ 'g1/counter/a': '{"count":1}', 'g1/counter/b': '{"count":2}' });
  const { counters } = await openCounters(store);
  const multiGet = store.multiGet.bind(store);
  store.multiGet = (keys) =>
    keys.includes('g1/counter/a') ? Promise.reject(new Error('Row too big')) : multiGet(keys);
  expect(await counters.readMany(['a', 'b'])).toEqual([{ count: 2 }]);
});
