import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import type { SheetAction } from './ActionSheet';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionBarProps {
  actions: Omit<SheetAction, 'isSelected'>[];
  isDisabled?: boolean;
}

/** The actions for a selection, side by side. Made for a screen's `footer`. */
export function ActionBar({ actions, isDisabled }: ActionBarProps): ReactNode {
  return (
    <Card style={styles.bar}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Touchable
          key={label}
          label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.action}
        >
          <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />
          <Text size="micro" weight="semibold" color={isDestructive ? 'danger' : 'text'} numberOfLines={1}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 0, padding: spacing.xs },
  action: { flex: 1, minHeight: 50, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
