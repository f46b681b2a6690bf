import { JournalAutosave } from '@/features/journal/JournalAutosave';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves within a second while typing continues', async () => {
  const saveText = jest.fn(async () => true);
  const autosave = new JournalAutosave(saveText);
  for (const text of ['a', 'ab', 'abc', 'abcd']) {
    autosave.setText(text);
    await jest.advanceTimersByTimeAsync(250);
  }
  expect(saveText.mock.calls).toEqual([['abc']]);
});

it('writes nothing when nothing was typed', async () => {
  const saveText = jest.fn(async () => true);
  await new JournalAutosave(saveText).flush();
  expect(saveText).not.toHaveBeenCalled();
});

it('does not report saved while newer text is waiting', async () => {
  const autosave = new JournalAutosave(async () => true);
  autosave.setText('a');
  const flush = autosave.flush();
  autosave.setText('ab');
  await flush;
  expect(autosave.store.getState().saveState).toBe('saving');
});
