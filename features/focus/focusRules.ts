import type { Block } from '@/features/planner/block';
import { isInProgress } from '@/features/planner/blockRules';
import type { BlockReference } from '@/features/planner/plannerStore';
import { getMinuteOfDay, MS_PER_MINUTE, toCalendarDate } from '@/utils/calendarDate';
import { clamp } from '@/utils/clamp';
import { createId } from '@/utils/createId';
import { MAX_FOCUS_MIN, MIN_FOCUS_MIN, type FocusSession } from './focusSession';

const FOCUS_MIN_WITHOUT_BLOCK = 25;
const STEP_MIN = 5;

/** Returns the remaining length of a block in progress, otherwise its full length, within the limits. */
export function getDefaultFocusMin(
  block: Pick<Block, 'date' | 'startMin' | 'endMin'> | undefined,
  now: Date,
): number {
  if (!block) return FOCUS_MIN_WITHOUT_BLOCK;
  const minuteOfDay = getMinuteOfDay(now);
  const isCurrent = block.date === toCalendarDate(now) && isInProgress(block, minuteOfDay);
  return clamp(block.endMin - (isCurrent ? minuteOfDay : block.startMin), MIN_FOCUS_MIN, MAX_FOCUS_MIN);
}

/** Returns the next multiple of five minutes in `direction`, within the limits. */
export function stepFocusMin(plannedMin: number, direction: 1 | -1): number {
  const stepCount = direction > 0 ? Math.floor(plannedMin / STEP_MIN) : Math.ceil(plannedMin / STEP_MIN);
  return clamp((stepCount + direction) * STEP_MIN, MIN_FOCUS_MIN, MAX_FOCUS_MIN);
}

export function createSession(
  plannedMin: number,
  block: BlockReference | undefined,
  now: Date,
): FocusSession {
  return {
    id: createId(),
    date: toCalendarDate(now),
    blockId: block?.id ?? null,
    blockDate: block?.date ?? null,
    plannedMin,
    actualMin: 0,
    startedAt: now.toISOString(),
    endedAt: null,
    state: 'running',
    elapsedMs: 0,
    resumedAt: now.toISOString(),
  };
}

export function isActive({ state }: FocusSession): boolean {
  return state === 'running' || state === 'paused';
}

export function getElapsedMs({ elapsedMs, resumedAt, plannedMin }: FocusSession, now: Date): number {
  // The interval is negative when the user sets the clock back.
  const intervalMs = resumedAt === null ? 0 : Math.max(0, now.getTime() - Date.parse(resumedAt));
  return Math.min(elapsedMs + intervalMs, plannedMin * MS_PER_MINUTE);
}

export function getRemainingMs(session: FocusSession, now: Date): number {
  return session.plannedMin * MS_PER_MINUTE - getElapsedMs(session, now);
}

/** Returns the instant at which a running session completes, and null in any other state. */
export function getEndTime({ resumedAt, plannedMin, elapsedMs }: FocusSession): Date | null {
  return resumedAt === null ? null : new Date(Date.parse(resumedAt) + plannedMin * MS_PER_MINUTE - elapsedMs);
}

function closeInterval(session: FocusSession, now: Date): FocusSession {
  const elapsedMs = getElapsedMs(session, now);
  return { ...session, elapsedMs, actualMin: Math.floor(elapsedMs / MS_PER_MINUTE), resumedAt: null };
}

/** Completes a session whose end time has passed, as of that time. */
export function completeIfDue(session: FocusSession, now: Date): FocusSession {
  const endTime = getEndTime(session);
  if (endTime === null || endTime > now) return session;
  return { ...closeInterval(session, endTime), state: 'completed', endedAt: endTime.toISOString() };
}

export type FocusAction = 'pause' | 'resume' | 'stop';

/** A session that is due completes instead, and an action that its state does not allow changes nothing. */
export function applyFocusAction(storedSession: FocusSession, action: FocusAction, now: Date): FocusSession {
  const session = completeIfDue(storedSession, now);
  if (action === 'pause' && session.state === 'running')
    return { ...closeInterval(session, now), state: 'paused' };
  if (action === 'resume' && session.state === 'paused')
    return { ...session, state: 'running', resumedAt: now.toISOString() };
  if (action === 'stop' && isActive(session))
    return { ...closeInterval(session, now), state: 'stopped', endedAt: now.toISOString() };
  return session;
}

export function sumFocusMinutes(sessions: readonly FocusSession[]): number {
  return sessions.reduce((sum, session) => sum + session.actualMin, 0);
}

/** Formats as M:SS, or H:MM:SS from one hour. Rounds up, so that 0:00 shows only at the end. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.ceil(remainingMs / 1000);
  const [hours, minutes, seconds] = [
    Math.floor(secondCount / 3600),
    Math.floor(secondCount / 60) % 60,
    secondCount % 60,
  ];
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes}:${padDigits(seconds)}`;
}
