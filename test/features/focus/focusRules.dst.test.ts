import { completeIfDue, createSession, getEndTime } from '@/features/focus/focusRules';
import { getMinuteOfDay } from '@/utils/calendarDate';

// In New York, clocks skip 02:00–03:00 on 14 March 2027 and repeat 01:00–02:00 on 7 November 2027.

it('ends a 60-minute session from 01:30 at 03:30 when clocks go forward', () => {
  const session = createSession(60, undefined, new Date('2027-03-14T01:30:00-05:00'));
  expect(getMinuteOfDay(getEndTime(session)!)).toBe(210);
});

it('completes a 60-minute session from 01:30 at the second 01:30 when clocks go back', () => {
  const session = createSession(60, undefined, new Date('2027-11-07T01:30:00-04:00'));
  expect(completeIfDue(session, new Date('2027-11-07T01:30:00-05:00'))).toMatchObject({
    state: 'completed',
    actualMin: 60,
  });
});

it('dates a session in the last hour of a 25-hour day on that day', () => {
  expect(createSession(25, undefined, new Date('2027-11-07T23:30:00-05:00')).date).toBe('2027-11-07');
});
