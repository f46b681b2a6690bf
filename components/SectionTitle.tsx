import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  return (
    <Row style={styles.row}>
      <Text role="heading" size="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text size="caption" weight="semibold" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, marginTop: -spacing.xs, marginBottom: -spacing.md },
  title: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
