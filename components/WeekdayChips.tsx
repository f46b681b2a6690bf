import type { ReactNode } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { WEEKDAYS } from '@/utils/calendarDate';
import { toggleItem } from '@/utils/toggleItem';
import { Chip, ChipRow } from './Chip';

interface WeekdayChipsProps {
  /** 0 is Sunday. */
  weekdays: number[];
  /** Receives the weekdays in ascending order. */
  onChange(weekdays: number[]): void;
}

export function WeekdayChips({ weekdays, onChange }: WeekdayChipsProps): ReactNode {
  const { formatWeekday } = useTranslation();
  return (
    <ChipRow>
      {WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={formatWeekday(weekday, 'weekdayShort')}
          isSelected={weekdays.includes(weekday)}
          onPress={() => onChange(toggleItem(weekdays, weekday).sort())}
        />
      ))}
    </ChipRow>
  );
}
