import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import type { CalendarDate } from '@/utils/calendarDate';
import { DatePrompt, TimePrompt, type DateLimits } from './DateTimePrompt';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { useFieldFrameStyle } from './TextField';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  valueText: string | undefined;
  renderPrompt(onClose: () => void): ReactNode;
}

/** A field that opens a prompt in place of the keyboard. */
export function PickerField({ icon, valueText, renderPrompt, ...fieldProps }: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = valueText ?? t('common.notSet');
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${text}`}
        onPress={() => setIsOpen(true)}
        style={[useFieldFrameStyle(fieldProps.error), styles.frame]}
      >
        <Icon name={icon} size={20} color="textSecondary" />
        <Text color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
          {text}
        </Text>
      </Touchable>
      {isOpen && renderPrompt(() => setIsOpen(false))}
    </Field>
  );
}

interface ValueFieldProps<Value> extends FieldProps {
  value: Value | undefined;
  onChange(value: Value): void;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: ValueFieldProps<CalendarDate> & DateLimits): ReactNode {
  const { formatRelativeDate } = useTranslation();
  const today = useToday();
  const promptProps = { title: fieldProps.label, value: value ?? today, minimumDate, maximumDate };
  return (
    <PickerField
      {...fieldProps}
      icon="calendar-blank-outline"
      valueText={value && formatRelativeDate(value, today)}
      renderPrompt={(onClose) => <DatePrompt {...promptProps} onPick={onChange} onClose={onClose} />}
    />
  );
}

const DEFAULT_MINUTE_OF_DAY = 9 * 60;

/** `value` is minutes since midnight. */
export function TimeField({ value, onChange, ...fieldProps }: ValueFieldProps<number>): ReactNode {
  const { formatTime } = useTranslation();
  const promptProps = { title: fieldProps.label, value: value ?? DEFAULT_MINUTE_OF_DAY };
  return (
    <PickerField
      {...fieldProps}
      icon="clock-outline"
      valueText={value === undefined ? undefined : formatTime(value)}
      renderPrompt={(onClose) => <TimePrompt {...promptProps} onPick={onChange} onClose={onClose} />}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
