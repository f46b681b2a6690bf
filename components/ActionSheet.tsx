import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Marks the current choice. */
  isSelected?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  /** Called before the pressed action too. */
  onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(({ label, icon, isDestructive, isSelected, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            leading={<Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
            trailing={isSelected && <Icon name="check" color="primary" />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
