import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { spacing } from '@/constants/theme';
import { BlockFiles } from '@/features/planner/components/BlockFiles';
import { BlockSummary } from '@/features/planner/components/BlockSummary';
import type { FocusSession } from '../focusSession';
import { useSessionBlock } from '../useSessionBlock';

export function SessionBlockCard({ session }: { session: FocusSession }): ReactNode {
  const block = useSessionBlock(session);
  if (!block) return null;
  return (
    <>
      <Card style={styles.card}>
        <BlockSummary block={block} />
      </Card>
      <BlockFiles block={block} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
