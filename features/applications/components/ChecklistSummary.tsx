import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useChecklist, useChecklistSummary } from '../useChecklist';

/** An icon and one line of text, for use inside another touch target. */
export function ChecklistSummary({ taskId }: { taskId: string }): ReactNode {
  const { items, readyCount } = useChecklist(taskId);
  const summary = useChecklistSummary(taskId);
  if (summary === undefined) return null;
  const isComplete = readyCount === items.length;
  const color = isComplete ? 'success' : 'textSecondary';
  return (
    <Row gap="xs">
      <Icon name={isComplete ? 'clipboard-check' : 'clipboard-list-outline'} size={14} color={color} />
      <Text size="caption" color={color} style={styles.text}>
        {summary}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
