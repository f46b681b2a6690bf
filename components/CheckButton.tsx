import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { playSuccessHaptic } from '@/utils/playSuccessHaptic';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckButtonProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** A `palette` colour. */
  accent?: string;
}

export function CheckButton({ label, isChecked, onChange, accent }: CheckButtonProps): ReactNode {
  function toggleCheck(): void {
    if (!isChecked) playSuccessHaptic();
    onChange(!isChecked);
  }
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={toggleCheck}
      style={styles.target}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        size={26}
        color={isChecked ? 'primary' : 'outline'}
        accent={accent}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
