import { createCheckpoint } from '@/services/jobs/createCheckpoint';

afterEach(() => jest.useRealTimers());

it('becomes due when the time slice has elapsed', () => {
  jest.useFakeTimers();
  const checkpoint = createCheckpoint();
  expect(checkpoint.isDue()).toBe(false);
  jest.advanceTimersByTime(24);
  expect(checkpoint.isDue()).toBe(true);
});

it('rejects with code interrupted when the signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(createCheckpoint(controller.signal).yieldIfDue()).rejects.toMatchObject({
    code: 'interrupted',
  });
});
