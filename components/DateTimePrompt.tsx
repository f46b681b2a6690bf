import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { DateTimePickerProps } from '@/services/interfaces/DateTimePicker';
import { getMinuteOfDay, toCalendarDate, toInstant, type CalendarDate } from '@/utils/calendarDate';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface PromptProps<Value> {
  title: string;
  value: Value;
  onPick(value: Value): void;
  /** Called after a pick too. */
  onClose(): void;
}

type SystemPromptProps = PromptProps<Date> &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>;

function SystemPrompt({ title, value, onPick, onClose, ...limits }: SystemPromptProps): ReactNode {
  const { dateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const { t, language } = useTranslation();
  const [draftValue, setDraftValue] = useState(value);
  const pickerProps = {
    ...limits,
    value: draftValue,
    languageCode: language,
    colorScheme,
    onDismiss: onClose,
  };

  function confirmValue(pickedValue: Date): void {
    onClose();
    onPick(pickedValue);
  }

  if (dateTimePicker.presentation === 'dialog')
    return <dateTimePicker.View {...pickerProps} onChange={confirmValue} />;
  return (
    <Sheet title={title} onClose={onClose} isContentDraggable={false}>
      <View style={styles.picker}>
        <dateTimePicker.View {...pickerProps} onChange={setDraftValue} />
      </View>
      <Button label={t('common.done')} onPress={() => confirmValue(draftValue)} />
    </Sheet>
  );
}

export interface DateLimits {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** The system date picker. It is open while it is rendered. */
export function DatePrompt({
  value,
  minimumDate,
  maximumDate,
  onPick,
  ...props
}: PromptProps<CalendarDate> & DateLimits): ReactNode {
  return (
    <SystemPrompt
      {...props}
      mode="date"
      value={toInstant(value)}
      minimumDate={minimumDate && toInstant(minimumDate)}
      maximumDate={maximumDate && toInstant(maximumDate)}
      onPick={(date) => onPick(toCalendarDate(date))}
    />
  );
}

// No time zone changed its clocks on this date, so every minute of it exists exactly once.
const TIME_PICKER_DATE = '2024-01-15';

/** The system time picker; `value` is minutes since midnight. It is open while it is rendered. */
export function TimePrompt({ value, onPick, ...props }: PromptProps<number>): ReactNode {
  return (
    <SystemPrompt
      {...props}
      mode="time"
      value={toInstant(TIME_PICKER_DATE, value)}
      onPick={(date) => onPick(getMinuteOfDay(date))}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
