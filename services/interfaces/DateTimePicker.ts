import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  languageCode: string;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /** A `dialog` presents itself and reports one confirmed value. An `inline` view reports every change. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<DateTimePickerProps>;
}
