import type { BlockReference } from '@/features/planner/plannerStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { CalendarDate } from '@/utils/calendarDate';
import {
  applyFocusAction,
  completeIfDue,
  createSession,
  isActive,
  sumFocusMinutes,
  type FocusAction,
} from './focusRules';
import {
  CURRENT_FOCUS_KEY,
  currentFocusCollection,
  focusHistoryCollection,
  getHistoryKey,
  type FocusSession,
} from './focusSession';

export interface FocusStore {
  /** Reads the current session and completes it if it ended while the app was closed. */
  loadSession(): Promise<void>;
  getSession(): FocusSession | undefined;
  /** Does nothing while another session is running or paused. */
  startSession(plannedMin: number, block?: BlockReference): Promise<void>;
  applyAction(action: FocusAction): Promise<void>;
  completeDueSession(): Promise<void>;
  /** Keeps the session linked to its block when that is one of `blockIds`, which moved to `blockDate`. */
  relinkSession(blockIds: readonly string[], blockDate: CalendarDate): Promise<void>;
  /** Clears a completed session's result. The session stays in the history. */
  dismissResult(): Promise<void>;
  /** Returns the total of the ended sessions that started on `dates`. */
  readFocusMinutes(dates: readonly CalendarDate[]): Promise<number>;
}

export function createFocusStore({ repository, services: { clock } }: AppRuntime): FocusStore {
  const current = repository.getCollection(currentFocusCollection);
  const history = repository.getCollection(focusHistoryCollection);
  const getSession = (): FocusSession | undefined => current.store.getState().records.get(CURRENT_FOCUS_KEY);

  async function changeSession(getNextSession: (session: FocusSession) => FocusSession): Promise<void> {
    await current.load([CURRENT_FOCUS_KEY]);
    const session = getSession();
    const nextSession = session && getNextSession(session);
    if (!nextSession || nextSession === session) return;
    // The history is written first, so that a kill between the two writes loses no minutes.
    await Promise.all([
      !isActive(nextSession) && history.write(getHistoryKey(nextSession), nextSession),
      current.update(CURRENT_FOCUS_KEY, () => (nextSession.state === 'stopped' ? undefined : nextSession)),
    ]);
  }

  const completeDueSession = (): Promise<void> =>
    changeSession((session) => completeIfDue(session, clock.getNow()));

  return {
    async loadSession() {
      const session = await current.read(CURRENT_FOCUS_KEY);
      // Otherwise no session could be started again.
      if (current.isUnreadable(CURRENT_FOCUS_KEY)) await current.setAside(CURRENT_FOCUS_KEY);
      const endedSession = session && isActive(session) && (await history.read(getHistoryKey(session)));
      await (endedSession ? changeSession(() => endedSession) : completeDueSession());
    },
    getSession,
    async startSession(plannedMin, block) {
      await current.update(CURRENT_FOCUS_KEY, (session) =>
        session && isActive(session) ? session : createSession(plannedMin, block, clock.getNow()),
      );
    },
    applyAction: (action) => changeSession((session) => applyFocusAction(session, action, clock.getNow())),
    completeDueSession,
    relinkSession: (blockIds, blockDate) =>
      changeSession((session) =>
        blockIds.some((id) => id === session.blockId) ? { ...session, blockDate } : session,
      ),
    async dismissResult() {
      await current.update(CURRENT_FOCUS_KEY, (session) =>
        session && isActive(session) ? session : undefined,
      );
    },
    readFocusMinutes: async (dates) =>
      sumFocusMinutes(await history.readMany(dates.flatMap((date) => history.listKeys(date)))),
  };
}
