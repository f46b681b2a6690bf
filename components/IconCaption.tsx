import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A small icon and one line of secondary text, which shrinks to fit its row. */
export function IconCaption({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={14} color="textSecondary" />
      <Text size="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, gap: 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
