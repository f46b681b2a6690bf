import fc from 'fast-check';
import {
  applyFocusAction,
  completeIfDue,
  createSession,
  formatCountdown,
  getDefaultFocusMin,
  getRemainingMs,
  stepFocusMin,
} from '@/features/focus/focusRules';
import { createTestBlock } from '../../support/plannerFixtures';
import { PROPERTY_OPTIONS } from '../planner/rangeArbitraries';

const NOW = new Date('2027-01-11T10:40:00');
const getLaterTime = (durationMs: number) => new Date(NOW.getTime() + durationMs);

it.each([
  ['the remaining time of a block in progress', { startMin: 600, endMin: 690 }, 50],
  ['the full length of a later block', { startMin: 700, endMin: 745 }, 45],
  [
    'the full length of a block on another date',
    { date: '2027-01-12' as const, startMin: 600, endMin: 690 },
    90,
  ],
  ['5 when 2 minutes remain', { startMin: 600, endMin: 642 }, 5],
  ['180 for a longer block', { startMin: 700, endMin: 1440 }, 180],
])('defaults to %s', (_, changes, expectedMin) => {
  expect(getDefaultFocusMin(createTestBlock(changes), NOW)).toBe(expectedMin);
});

it('steps to the neighbouring multiples of 5', () => {
  expect([stepFocusMin(47, -1), stepFocusMin(47, 1), stepFocusMin(45, -1)]).toEqual([45, 50, 40]);
});

it.each([
  [0, '0:00'],
  [1, '0:01'],
  [1_928_000, '32:08'],
  [3_600_000, '1:00:00'],
])('formats remainingMs=%d as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

it('dates a session by the local date when the UTC date is earlier', () => {
  expect(createSession(25, undefined, new Date('2027-01-11T19:00:00Z')).date).toBe('2027-01-12');
});

it('adds no time when the clock is set back before the start', () => {
  expect(getRemainingMs(createSession(5, undefined, NOW), getLaterTime(-3_600_000))).toBe(300_000);
});

it('completes a due session that is stopped', () => {
  expect(applyFocusAction(createSession(5, undefined, NOW), 'stop', getLaterTime(400_000)).state).toBe(
    'completed',
  );
});

describe('with any sequence of pauses', () => {
  const durationArbitrary = fc.nat(3_600_000);
  const intervalsArbitrary = fc.array(
    fc.record({ runningMs: durationArbitrary, pausedMs: durationArbitrary }),
  );
  const plannedMinArbitrary = fc.integer({ min: 5, max: 180 });

  function runIntervals(plannedMin: number, intervals: { runningMs: number; pausedMs: number }[]) {
    let session = createSession(plannedMin, undefined, NOW);
    let totalMs = 0;
    for (const { runningMs, pausedMs } of intervals) {
      session = applyFocusAction(session, 'pause', getLaterTime(totalMs + runningMs));
      totalMs += runningMs + pausedMs;
      session = applyFocusAction(session, 'resume', getLaterTime(totalMs));
    }
    return { session, now: getLaterTime(totalMs) };
  }

  it('counts only running time, up to plannedMin', () => {
    const property = fc.property(plannedMinArbitrary, intervalsArbitrary, (plannedMin, intervals) => {
      const { session, now } = runIntervals(plannedMin, intervals);
      const runningMs = intervals.reduce((sum, interval) => sum + interval.runningMs, 0);
      expect(applyFocusAction(session, 'stop', now).actualMin).toBe(
        Math.min(plannedMin, Math.floor(runningMs / 60_000)),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the same result however late the completion is noticed', () => {
    const property = fc.property(
      plannedMinArbitrary,
      intervalsArbitrary,
      fc.nat(),
      (plannedMin, intervals, delayMs) => {
        const { session, now } = runIntervals(plannedMin, intervals);
        const endMs = now.getTime() + getRemainingMs(session, now);
        expect(completeIfDue(session, new Date(endMs + delayMs))).toEqual(
          completeIfDue(session, new Date(endMs)),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
