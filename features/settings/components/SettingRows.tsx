import { useState, type ReactNode } from 'react';
import { TimePrompt } from '@/components/DateTimePrompt';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { OptionCard } from '@/components/OptionCard';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import type { IconName } from '@/constants/icons';
import { useTranslation } from '@/hooks/useTranslation';
import { parseClockTime, toClockTime } from '@/utils/calendarDate';

export const SETTING_ICON_SIZE = 36;

interface SettingRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  /** A `palette` colour. */
  accent: string;
  /** Tinted marks a row that belongs to the switch above it. */
  variant?: 'solid' | 'tinted';
}

interface ValueProps<Value> extends SettingRowProps {
  value: Value;
  onChange(value: Value): void;
}

export function LinkRow({
  title,
  subtitle,
  onPress,
  ...iconProps
}: SettingRowProps & { onPress(): void }): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconSquare {...iconProps} size={SETTING_ICON_SIZE} />}
      trailing={<Icon name="chevron-right" color="textSecondary" />}
      onPress={onPress}
    />
  );
}

export function ToggleRow({ icon, accent, value, ...props }: ValueProps<boolean>): ReactNode {
  return (
    <SwitchRow
      {...props}
      isOn={value}
      leading={<IconSquare icon={icon} accent={accent} size={SETTING_ICON_SIZE} />}
    />
  );
}

interface ChoiceRowProps<Value> extends ValueProps<Value> {
  options: readonly Value[];
  getLabel(value: Value): string;
}

export function ChoiceRow<Value>({
  options,
  getLabel,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow {...rowProps} subtitle={getLabel(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={rowProps.title} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <OptionCard
              key={getLabel(option)}
              title={getLabel(option)}
              isSelected={option === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** `value` is HH:mm. It is shown unless there is a `subtitle`. */
export function TimeRow({ value, onChange, subtitle, ...rowProps }: ValueProps<string>): ReactNode {
  const { formatTime } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const minuteOfDay = parseClockTime(value);
  return (
    <>
      <LinkRow
        {...rowProps}
        variant="tinted"
        subtitle={subtitle ?? formatTime(minuteOfDay)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePrompt
          title={rowProps.title}
          value={minuteOfDay}
          onPick={(pickedMinute) => onChange(toClockTime(pickedMinute))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
