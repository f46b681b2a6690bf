import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useAttachmentSummary } from '../useAttachments';

/** A paperclip and one line of text, for use inside another touch target. */
export function AttachmentSummary({ fileIds }: { fileIds: readonly string[] }): ReactNode {
  const summary = useAttachmentSummary(fileIds);
  if (summary === undefined) return null;
  return (
    <Row style={styles.row}>
      <Icon name="paperclip" size={14} color="textSecondary" />
      <Text size="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
        {summary}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, gap: 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
