import { useEffect } from 'react';
import type { DateTimePicker, DateTimePickerProps } from '@/services/interfaces/DateTimePicker';

/** Confirms the next queued value as soon as it opens, or is dismissed when there is none. */
export class FakeDateTimePicker implements DateTimePicker {
  readonly presentation = 'dialog';
  readonly queuedValues: Date[] = [];
  readonly View = createPickerView(this.queuedValues);
}

function createPickerView(queuedValues: Date[]) {
  return function PickerView({ onChange, onDismiss }: DateTimePickerProps) {
    useEffect(() => {
      const value = queuedValues.shift();
      if (value) onChange(value);
      else onDismiss();
    }, [onChange, onDismiss]);
    return null;
  };
}
