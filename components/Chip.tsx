import type { ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  role?: Extract<Role, 'button' | 'radio' | 'checkbox'>;
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, role = 'button', isSelected = false, onPress }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, { backgroundColor: isSelected ? colors.primaryFill : colors.fill }]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text size="caption" weight="semibold" color={foreground}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function ChoiceChips<Value>({ choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <ChipRow>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: { minHeight: 36, borderRadius: radius.full, paddingHorizontal: 14, justifyContent: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
