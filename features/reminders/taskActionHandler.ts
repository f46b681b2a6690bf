import { array, object, string } from 'yup';
import { createTaskStore, type Completion } from '@/features/tasks/taskStore';
import type { NotificationAction, NotificationTap } from '@/services/interfaces/Notifier';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { MS_PER_MINUTE } from '@/utils/calendarDate';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { SNOOZE_MIN } from './reminder';
import { parseTargetRoute } from './targetRoute';

const MAX_APPLIED_ID_COUNT = 50;
const APPLIED_ACTIONS_KEY = 'recent';

/** The notifications whose button was applied, latest first. Android can report a launch tap again in a new process. */
export const appliedActionsCollection = {
  name: 'appliedActions',
  schema: object({ notificationIds: array(string().required()).required() }),
};

export type TaskActionResult =
  | { type: 'completed'; completion: Completion }
  | { type: 'snoozed'; remindAt: Date }
  /** `outdated`: the occurrence was completed, or moved, after the notification arrived. */
  | { type: 'outdated' | 'deleted' | 'duplicate' };

export interface TaskActionHandler {
  /** Applies the Done or Snooze button of a task's notification, once per notification. */
  applyTaskAction(tap: Required<NotificationTap>): Promise<TaskActionResult>;
}

export function createTaskActionHandler(runtime: AppRuntime): TaskActionHandler {
  const tasks = runtime.getStore(createTaskStore);
  const appliedActions = runtime.repository.getCollection(appliedActionsCollection);
  const enqueueTask = createTaskQueue();

  async function readAppliedIds(): Promise<string[]> {
    const record = await appliedActions.read(APPLIED_ACTIONS_KEY);
    if (appliedActions.isUnreadable(APPLIED_ACTIONS_KEY)) await appliedActions.setAside(APPLIED_ACTIONS_KEY);
    return record?.notificationIds ?? [];
  }

  async function changeTask(route: string, action: NotificationAction): Promise<TaskActionResult> {
    const target = parseTargetRoute(route);
    if (target?.type !== 'task') return { type: 'deleted' };
    const task = await tasks.readTask(target.id);
    if (!task) return { type: 'deleted' };
    if (task.done || task.dueAt === null) return { type: 'outdated' };
    const dueAt = target.dueAtMs === undefined ? task.dueAt : new Date(target.dueAtMs).toISOString();
    if (dueAt < task.dueAt) return { type: 'outdated' };
    if (action === 'done') return { type: 'completed', completion: tasks.completeTask(task, dueAt) };
    if (task.reminderLeadMin === null) return { type: 'outdated' };
    const remindAt = new Date(runtime.services.clock.getNow().getTime() + SNOOZE_MIN * MS_PER_MINUTE);
    void tasks.saveTask({ ...task, snooze: { remindAt: remindAt.toISOString(), dueAt } });
    return { type: 'snoozed', remindAt };
  }

  async function applyOnce({ id, route, action }: Required<NotificationTap>): Promise<TaskActionResult> {
    const appliedIds = await readAppliedIds();
    if (appliedIds.includes(id)) return { type: 'duplicate' };
    const result = await changeTask(route, action);
    // Not awaited, so that the message about a failed write replaces the confirmation and not the reverse.
    void appliedActions.write(APPLIED_ACTIONS_KEY, {
      notificationIds: [id, ...appliedIds].slice(0, MAX_APPLIED_ID_COUNT),
    });
    return result;
  }

  return { applyTaskAction: (tap) => enqueueTask(() => applyOnce(tap)) };
}
