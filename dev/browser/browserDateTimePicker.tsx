import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import type { DateTimePicker, DateTimePickerProps } from '@/services/interfaces/DateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function HtmlPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  const formatValue = (date: Date | undefined): string | undefined =>
    date && lightFormat(date, PATTERNS[mode]);
  return (
    <input
      aria-label={mode}
      type={mode}
      defaultValue={formatValue(value)}
      min={formatValue(minimumDate)}
      max={formatValue(maximumDate)}
      onChange={({ target }) =>
        target.value && target.validity.valid && onChange(parse(target.value, PATTERNS[mode], value))
      }
      style={{ fontSize: 22, padding: 12, colorScheme }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { presentation: 'inline', View: HtmlPicker };
