import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/Screen';
import { ScrollContent, useContentPadding } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { PlannerSectionProps } from '@/constants/routes';
import { spacing } from '@/constants/theme';
import { StudyPlanRow } from '@/features/studyPlan/components/StudyPlanRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { GoalCard } from '../components/GoalCard';
import { GOAL_TERMS, type Goal } from '../goal';
import { sortGoals } from '../goalRules';
import { useActiveStreakCount, useGoals } from '../useGoals';

export function GoalsScreen({ sectionSwitcher }: PlannerSectionProps): ReactNode {
  const { t } = useTranslation();
  const streakCount = useActiveStreakCount();
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const streakText =
    streakCount > 0 ? t('goals.activeStreaks', { count: streakCount }) : t('goals.noStreaks');
  return (
    <Screen
      title={t(isArchiveShown ? 'goals.archiveTitle' : 'goals.title')}
      subtitle={isArchiveShown ? t('goals.archiveSubtitle') : streakText}
      actions={[
        {
          icon: isArchiveShown ? 'close' : 'archive-outline',
          label: t(isArchiveShown ? 'goals.hideArchive' : 'goals.showArchive'),
          onPress: () => setIsArchiveShown(!isArchiveShown),
        },
      ]}
      toolbar={sectionSwitcher}
    >
      {isArchiveShown ? <ArchivedGoals onClose={() => setIsArchiveShown(false)} /> : <CurrentGoals />}
    </Screen>
  );
}

function CurrentGoals(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const active = useGoals('active');
  const achieved = useGoals('achieved');
  const goals = [...active.goals, ...achieved.goals];
  const openEditor = (): void => navigation.navigate('GoalEditor');
  return (
    <>
      <GoalList goals={goals} isLoading={active.isLoading || achieved.isLoading} footer={<StudyPlanRow />}>
        <EmptyState
          icon="fire"
          title={t('goals.empty.title')}
          message={t('goals.empty.message')}
          action={{ label: t('goals.empty.action'), onPress: openEditor }}
        />
      </GoalList>
      {goals.length > 0 && <FloatingButton label={t('goals.newGoal')} onPress={openEditor} />}
    </>
  );
}

function ArchivedGoals({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <GoalList {...useGoals('archived')}>
      <EmptyState
        icon="archive-outline"
        title={t('goals.empty.archiveTitle')}
        message={t('goals.empty.archiveMessage')}
        action={{ label: t('goals.hideArchive'), variant: 'secondary', onPress: onClose }}
      />
    </GoalList>
  );
}

interface GoalListProps {
  goals: Goal[];
  isLoading: boolean;
  /** Follows the goals or the empty state. */
  footer?: ReactNode;
  /** The empty state. */
  children: ReactNode;
}

function GoalList({ goals, isLoading, footer, children }: GoalListProps): ReactNode {
  const { t } = useTranslation();
  const padding = useContentPadding({ hasFloatingButton: true });
  const [selectedTerm, setSelectedTerm] = useState<Goal['term'] | null>(null);
  if (goals.length === 0)
    return (
      <ScrollContent>
        {isLoading ? <SkeletonRows /> : children}
        {footer}
      </ScrollContent>
    );
  // The filter is offered only while both terms have goals, so it never yields an empty list.
  const hasBothTerms = new Set(goals.map(({ term }) => term)).size > 1;
  const shownGoals = hasBothTerms && selectedTerm ? goals.filter(({ term }) => term === selectedTerm) : goals;
  const termFilter = (
    <View style={styles.filter}>
      <ChoiceChips
        choices={[null, ...GOAL_TERMS].map((value) => ({
          value,
          label: t(value ? `goals.terms.${value}` : 'goals.allTerms'),
        }))}
        value={selectedTerm}
        onChange={setSelectedTerm}
      />
    </View>
  );
  return (
    <FlashList
      data={sortGoals(shownGoals)}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ListHeaderComponent={hasBothTerms ? termFilter : null}
      ListFooterComponent={<>{footer}</>}
      renderItem={({ item: goal }) => (
        <View style={styles.item}>
          <GoalCard goal={goal} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  filter: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  item: { paddingBottom: spacing.md },
});
