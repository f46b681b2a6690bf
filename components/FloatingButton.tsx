import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const FLOATING_BUTTON_SIZE = 56;

interface FloatingButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
}

export function FloatingButton({ label, onPress, icon = 'plus' }: FloatingButtonProps): ReactNode {
  const { colors } = useTheme();
  const bottom = useBottomInset() + spacing.md;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { bottom, backgroundColor: colors.primaryFill, boxShadow: `0 6px 16px ${colors.shadow}` },
      ]}
    >
      <Icon name={icon} size={26} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    borderRadius: radius.header,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
