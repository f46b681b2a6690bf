import { act, fireEvent, screen } from '@testing-library/react-native';
import { createJournalStore } from '@/features/journal/journalStore';
import { listCalendarDates } from '@/utils/calendarDate';
import { createTestServices } from '../../support/createTestServices';
import { launchApp, type TestApp } from '../../support/launchApp';

const DATE = '2027-01-08';
const STORAGE_KEY = `g1/journal/${DATE}`;

const launchWithEntry = (text = 'Stored text') =>
  launchApp({ seed: (runtime) => runtime.getStore(createJournalStore).saveText(DATE, text) });

function getStoredText(app: TestApp) {
  return JSON.parse(app.services.keyValueStore.values.get(STORAGE_KEY) ?? '{}').text;
}

async function openEditor(app: TestApp) {
  await app.navigate('JournalEditor', { date: DATE });
  return screen.findByLabelText('Journal entry');
}

it('stores typed text without a blur, so that a kill loses nothing', async () => {
  const app = await launchWithEntry();
  fireEvent.changeText(await openEditor(app), 'Typed text');
  await screen.findByText('Saved');
  expect(getStoredText(app)).toBe('Typed text');
});

it('stores typed text when the app goes to the background', async () => {
  const app = await launchWithEntry();
  fireEvent.changeText(await openEditor(app), 'Typed text');
  await app.setLifecycleState('background');
  expect(getStoredText(app)).toBe('Typed text');
});

it('keeps the entry when the editor is left before it has loaded', async () => {
  const app = await launchWithEntry();
  const { keyValueStore } = app.services;
  const multiGet = keyValueStore.multiGet.bind(keyValueStore);
  let finishRead = () => {};
  const read = new Promise<void>((resolve) => (finishRead = resolve));
  keyValueStore.multiGet = (keys) => read.then(() => multiGet(keys));
  await app.navigate('JournalEditor', { date: DATE });
  await screen.findByLabelText('Loading');
  await app.press('Back');
  await act(async () => finishRead());
  expect(getStoredText(app)).toBe('Stored text');
});

it('deletes the entry when its text is cleared', async () => {
  const app = await launchWithEntry();
  fireEvent.changeText(await openEditor(app), ' \n');
  await app.press('Back');
  expect(app.services.keyValueStore.values.has(STORAGE_KEY)).toBe(false);
});

it('restores a cleared entry with Undo', async () => {
  const app = await launchWithEntry();
  fireEvent.changeText(await openEditor(app), '');
  await app.press('Back');
  await app.press('Undo');
  expect(getStoredText(app)).toBe('Stored text');
});

it('restores text that was typed and cleared in one visit with Undo', async () => {
  const app = await launchApp();
  const input = await openEditor(app);
  for (const text of ['A new entry', 'A', '']) fireEvent.changeText(input, text);
  await app.press('Back');
  await app.press('Undo');
  expect(getStoredText(app)).toBe('A new entry');
});

it('accepts 20,000 characters, counting an emoji as one', async () => {
  const app = await launchWithEntry();
  fireEvent.changeText(await openEditor(app), `${'क'.repeat(19_999)}🙂`);
  expect(await screen.findByText('20,000 / 20,000')).toBeOnTheScreen();
});

it('reports a paste past the limit and keeps the text', async () => {
  const app = await launchWithEntry();
  const input = await openEditor(app);
  fireEvent.changeText(input, 'क'.repeat(20_001));
  expect(await screen.findByText(/It would make 20,001 characters/)).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('Stored text');
});

it('shows a failed save, and stores the text on Retry', async () => {
  const app = await launchWithEntry();
  const input = await openEditor(app);
  app.services.keyValueStore.isFull = true;
  fireEvent.changeText(input, 'Typed text');
  await screen.findByText('Not saved');
  app.services.keyValueStore.isFull = false;
  await app.press('Retry');
  await screen.findByText('Saved');
  expect(getStoredText(app)).toBe('Typed text');
});

it('offers no editor for an unreadable entry', async () => {
  const services = createTestServices();
  services.keyValueStore.values.set(STORAGE_KEY, '{"text":');
  const app = await launchApp({ services });
  await app.navigate('JournalEditor', { date: DATE });
  await screen.findByRole('button', { name: 'Start a new entry' });
  expect(screen.queryByLabelText('Journal entry')).toBeNull();
});

it('finds an entry by a word', async () => {
  const app = await launchWithEntry('कल ज़रूरी काम है');
  await app.openTab('Journal');
  await app.press('Search');
  await app.fillField('Search your journal', 'जरूरी');
  expect(await screen.findByText('कल ज़रूरी काम है')).toBeOnTheScreen();
});

it('reads only the entries that it draws', async () => {
  const dates = listCalendarDates('2026-01-12', 365);
  const app = await launchApp({
    seed: (runtime) =>
      Promise.all(dates.map((date) => runtime.getStore(createJournalStore).saveText(date, `On ${date}`))),
  });
  await app.openTab('Journal');
  await screen.findByText('On 2027-01-11');
  expect(app.services.keyValueStore.readKeys.filter((key) => key.includes('journal')).length).toBeLessThan(
    30,
  );
});
