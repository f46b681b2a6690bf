import { createFocusStore } from '@/features/focus/focusStore';
import { startFocus } from '@/features/focus/startFocus';
import { createTestRuntime, createTestServices, type TestServices } from '../../support/createTestServices';
import { TODAY } from '../../support/plannerFixtures';

const CURRENT_KEY = 'g1/currentFocus/current';

async function launchStore(services: TestServices) {
  const runtime = await createTestRuntime(services);
  await startFocus(runtime);
  return { runtime, store: runtime.getStore(createFocusStore) };
}

async function startSession(time?: string) {
  const services = createTestServices({ time });
  const { runtime, store } = await launchStore(services);
  await store.startSession(25);
  const advanceMinutes = (durationMin: number) => services.clock.advanceTime(durationMin * 60_000);
  return { services, runtime, store, advanceMinutes };
}

it('refuses a second session while one is paused', async () => {
  const { store } = await startSession();
  await store.applyAction('pause');
  await store.startSession(60);
  expect(store.getSession()).toMatchObject({ state: 'paused', plannedMin: 25 });
});

it('counts the running minutes of a stopped session', async () => {
  const { store, advanceMinutes } = await startSession();
  advanceMinutes(12.5);
  await store.applyAction('stop');
  expect(await store.readFocusMinutes([TODAY])).toBe(12);
});

it('counts a session that crosses midnight on its start date', async () => {
  const { store, advanceMinutes } = await startSession('2027-01-11T23:50:00');
  advanceMinutes(20);
  await store.applyAction('stop');
  expect([await store.readFocusMinutes([TODAY]), await store.readFocusMinutes(['2027-01-12'])]).toEqual([
    20, 0,
  ]);
});

it('completes a session as of its end time when it ended while the app was closed', async () => {
  const { services, runtime, advanceMinutes } = await startSession();
  runtime.dispose();
  advanceMinutes(3000);
  const { store } = await launchStore(services);
  expect(store.getSession()).toMatchObject({
    state: 'completed',
    actualMin: 25,
    endedAt: '2027-01-11T05:35:00.000Z',
  });
});

it('keeps a paused session paused across a restart', async () => {
  const { services, runtime, store, advanceMinutes } = await startSession();
  advanceMinutes(10);
  await store.applyAction('pause');
  runtime.dispose();
  advanceMinutes(3000);
  expect((await launchStore(services)).store.getSession()).toMatchObject({ state: 'paused', actualMin: 10 });
});

it('does not resume a stopped session when the app was killed between its two writes', async () => {
  const { services, runtime, store, advanceMinutes } = await startSession();
  const runningText = services.keyValueStore.values.get(CURRENT_KEY)!;
  advanceMinutes(10);
  await store.applyAction('stop');
  runtime.dispose();
  services.keyValueStore.values.set(CURRENT_KEY, runningText);
  expect((await launchStore(services)).store.getSession()).toBeUndefined();
});

it('starts a session when the stored one is unreadable', async () => {
  const services = createTestServices();
  services.keyValueStore.values.set(CURRENT_KEY, '{');
  const { store } = await launchStore(services);
  await store.startSession(25);
  expect(store.getSession()?.state).toBe('running');
});
