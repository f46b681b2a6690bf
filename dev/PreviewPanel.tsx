import type { ReactNode } from 'react';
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
  const { clock, appLifecycle, setDiskFull } = controls.services;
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
      <Toggle label="Disk is full" onChange={setDiskFull} />
      <Toggle
        label="App is in the background"
        onChange={(isOn) => appLifecycle.setState(isOn ? 'background' : 'foreground')}
      />
    </aside>
  );
}
