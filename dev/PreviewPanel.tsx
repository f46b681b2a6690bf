import { useEffect, useState, type ReactNode } from 'react';
import { NOTIFICATION_ACTIONS, type ScheduledNotification } from '@/services/interfaces/Notifier';
import { MS_PER_MINUTE } from '@/utils/calendarDate';
import type { PreviewControls } from './createPreviewControls';

const CLOCK_STEPS_MIN = { '+5 min': 5, '+1 hour': 60, '+1 day': 1440 };

function Toggle({ label, onChange }: { label: string; onChange(isOn: boolean): void }): ReactNode {
  return (
    <label>
      <input type="checkbox" onChange={(event) => onChange(event.target.checked)} /> {label}
    </label>
  );
}

/** Styled by dev/public/index.html, which shows it beside the app in a wide window. */
export function PreviewPanel({ controls }: { controls: PreviewControls }): ReactNode {
  const { clock, appLifecycle, notifier, setDiskFull } = controls.services;
  const [notification, setNotification] = useState<ScheduledNotification>();
  useEffect(() => notifier.addDeliveryListener(setNotification), [notifier]);
  return (
    <aside className="panel">
      <strong>Preview</strong>
      <button onClick={controls.loadSampleData}>Load sample data</button>
      {Object.entries(CLOCK_STEPS_MIN).map(([label, stepMin]) => (
        <button key={label} onClick={() => clock.advanceTime(stepMin * MS_PER_MINUTE)}>
          Clock {label}
        </button>
      ))}
      <button onClick={() => clock.setTime(new Date())}>Reset the clock</button>
      <Toggle
        label="Notifications are denied"
        onChange={(isOn) => notifier.setPermission(isOn ? 'denied' : 'granted')}
      />
      <Toggle label="Disk is full" onChange={setDiskFull} />
      <Toggle
        label="App is in the background"
        onChange={(isOn) => appLifecycle.setState(isOn ? 'background' : 'foreground')}
      />
      {notification && (
        <button onClick={() => notifier.tapNotification(notification)}>
          Notification: {notification.title}
        </button>
      )}
      {notification?.category &&
        NOTIFICATION_ACTIONS.map((action) => (
          <button key={action} onClick={() => notifier.tapAction(notification, action)}>
            Notification button: {notifier.actionTitles?.[action]}
          </button>
        ))}
    </aside>
  );
}
