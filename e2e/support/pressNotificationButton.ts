import type { PreviewControls } from '@/dev/createPreviewControls';
import type { NotificationAction } from '@/services/interfaces/Notifier';
import type { PreviewApp } from './PreviewApp';

declare const preview: PreviewControls;

/** Presses a button of the latest task notification. */
export async function pressNotificationButton(app: PreviewApp, action: NotificationAction) {
  await app.page.evaluate((action) => {
    const { notifier } = preview.services;
    const notification = notifier.deliveredNotifications.findLast(({ category }) => category)!;
    notifier.tapAction(notification, action);
  }, action);
}
