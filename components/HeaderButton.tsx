import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, themes } from '@/constants/theme';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export interface HeaderAction extends Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'isDisabled'> {
  /** Drawn on the button when above 0. `label` should state it too. */
  badgeCount?: number;
}

export function HeaderButton({ badgeCount = 0, ...props }: HeaderAction): ReactNode {
  return (
    <View>
      <IconButton {...props} color="onAccent" background="onAccentTint" />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text size="micro" weight="bold" style={styles.badgeText}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </Text>
        </View>
      )}
    </View>
  );
}

// The header looks the same in both themes.
const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: themes.light.colors.onAccent,
    pointerEvents: 'none',
  },
  badgeText: { color: themes.light.colors.highlight },
});
