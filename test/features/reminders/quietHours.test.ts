import fc from 'fast-check';
import { getDeliveryTime, isInQuietHours } from '@/features/reminders/quietHours';
import { getMinuteOfDay, toClockTime } from '@/utils/calendarDate';
import { startHarness } from './ReminderHarness';

const NIGHT = { isQuietHoursEnabled: true, quietStart: '22:00', quietEnd: '07:00' };

afterEach(() => setTimeZone('Asia/Kolkata'));

describe('getDeliveryTime', () => {
  it.each([
    ['2027-01-11T21:59', '2027-01-11T21:59'],
    ['2027-01-11T22:00', '2027-01-12T07:00'],
    ['2027-01-12T06:59', '2027-01-12T07:00'],
    ['2027-01-12T07:00', '2027-01-12T07:00'],
  ])('delivers fireAt=%s at %s when quiet hours cross midnight', (fireAt, expectedTime) => {
    expect(getDeliveryTime(new Date(fireAt), NIGHT)).toEqual(new Date(expectedTime));
  });

  it('holds until the same day when quiet hours do not cross midnight', () => {
    const quietHours = { ...NIGHT, quietStart: '13:00', quietEnd: '15:00' };
    expect(getDeliveryTime(new Date('2027-01-11T14:00'), quietHours)).toEqual(new Date('2027-01-11T15:00'));
  });

  it.each([{ isQuietHoursEnabled: false }, { quietEnd: '22:00' }])('holds nothing with %j', (changes) => {
    const fireAt = new Date('2027-01-11T22:00');
    expect(getDeliveryTime(fireAt, { ...NIGHT, ...changes })).toBe(fireAt);
  });

  it('holds until the second 01:30 when fireAt is in the hour that repeats', () => {
    setTimeZone('America/New_York');
    const deliveryTime = getDeliveryTime(new Date('2027-11-07T01:10-05:00'), { ...NIGHT, quietEnd: '01:30' });
    expect(deliveryTime).toEqual(new Date('2027-11-07T01:30-05:00'));
  });

  it('returns a time outside quiet hours and less than a day after fireAt', () => {
    const clockTime = fc.integer({ min: 0, max: 1439 }).map(toClockTime);
    const instant = fc.date({ min: new Date(2027, 0), max: new Date(2029, 0), noInvalidDate: true });
    const property = fc.property(instant, clockTime, clockTime, (fireAt, quietStart, quietEnd) => {
      const quietHours = { ...NIGHT, quietStart, quietEnd };
      const deliveryTime = getDeliveryTime(fireAt, quietHours);
      const delayMs = deliveryTime.getTime() - fireAt.getTime();
      return (
        !isInQuietHours(getMinuteOfDay(deliveryTime), quietHours) && delayMs >= 0 && delayMs < 86_400_000
      );
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('a held notification', () => {
  const HELD_NOTIFICATION = '2027-01-12 07:00 | Lock up | Due: Yesterday, 11:45 PM';

  async function holdTaskReminder() {
    const app = await startHarness(NIGHT);
    const task = await app.addTask('Lock up', '2027-01-11T23:45');
    await app.setTime('2027-01-11T23:40');
    return { app, taskId: task.id };
  }

  it('stays pending across a restart, worded for the next day', async () => {
    const { app } = await holdTaskReminder();
    await app.openApp();
    expect(await app.listPending()).toEqual([HELD_NOTIFICATION]);
  });

  it('is cancelled when its task is done', async () => {
    const { app, taskId } = await holdTaskReminder();
    await app.tasks.setTaskDone(taskId, true);
    expect(await app.listPending()).toEqual([]);
  });

  it('returns when the completion is undone', async () => {
    const { app, taskId } = await holdTaskReminder();
    await app.tasks.setTaskDone(taskId, true);
    await app.waitUntilIdle();
    await app.tasks.setTaskDone(taskId, false);
    expect(await app.listPending()).toEqual([HELD_NOTIFICATION]);
  });

  it('is delivered at the next minute when quiet hours are turned off', async () => {
    const { app } = await holdTaskReminder();
    await app.updateSettings({ isQuietHoursEnabled: false });
    expect(await app.listPending()).toEqual(['2027-01-11 23:41 | Lock up | Due: Today, 11:45 PM']);
  });

  it('is not made from a delivered one when quiet hours are turned on', async () => {
    const app = await startHarness();
    await app.addTask('Lock up', '2027-01-11T23:45');
    await app.setTime('2027-01-11T23:40');
    await app.updateSettings(NIGHT);
    expect(await app.listPending()).toEqual([]);
  });

  it('does not promise a streak that ended overnight', async () => {
    const app = await startHarness(NIGHT);
    await app.addGoal({ reminderTime: '22:30' }, ['2027-01-10']);
    expect((await app.listPending())[0]).toBe(
      '2027-01-12 07:00 | Yoga | No check-in yesterday. Add it now, or start again today.',
    );
  });

  it('names the day of a digest that arrives the next morning', async () => {
    const app = await startHarness({ ...NIGHT, isDigestEnabled: true, digestTime: '23:00' });
    expect((await app.listPending())[0]).toBe(
      '2027-01-12 07:00 | Daily digest: Yesterday | Nothing planned yet',
    );
  });
});
