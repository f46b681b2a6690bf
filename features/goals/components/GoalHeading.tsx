import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconSquare } from '@/components/IconSquare';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTranslation } from '@/hooks/useTranslation';
import type { Goal } from '../goal';
import { formatGoalKind, GOAL_APPEARANCE } from '../goalAppearance';

interface GoalHeadingProps {
  goal: Goal;
  titleLineCount?: number;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function GoalHeading({ goal, titleLineCount, children }: GoalHeadingProps): ReactNode {
  const translation = useTranslation();
  return (
    <Row>
      <IconSquare variant="tinted" {...GOAL_APPEARANCE[goal.type]} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={titleLineCount}>
          {goal.title}
        </Text>
        <Text size="caption" color="textSecondary">
          {formatGoalKind(translation, goal)}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
