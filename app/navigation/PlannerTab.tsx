import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { SegmentedControl } from '@/components/SegmentedControl';
import {
  PLANNER_SECTIONS,
  type PlannerSection,
  type PlannerSectionProps,
  type TabParamList,
} from '@/constants/routes';
import { AnalyticsScreen } from '@/features/analytics/screens/AnalyticsScreen';
import { GoalsScreen } from '@/features/goals/screens/GoalsScreen';
import { DayScreen } from '@/features/planner/screens/DayScreen';
import { TasksScreen } from '@/features/tasks/screens/TasksScreen';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';

const SECTION_SCREENS: Record<PlannerSection, ComponentType<PlannerSectionProps>> = {
  day: DayScreen,
  tasks: TasksScreen,
  goals: GoalsScreen,
  analytics: AnalyticsScreen,
};

export function PlannerTab({ route, navigation }: BottomTabScreenProps<TabParamList, 'Planner'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { section = 'day', date = today } = route.params ?? {};
  const SectionScreen = SECTION_SCREENS[section];
  const sectionSwitcher = (
    <SegmentedControl
      choices={PLANNER_SECTIONS.map((value) => ({ value, label: t(`common.plannerSections.${value}`) }))}
      value={section}
      onChange={(value) => navigation.setParams({ section: value })}
    />
  );
  return (
    <SectionScreen
      sectionSwitcher={sectionSwitcher}
      date={date}
      // Today is not stored in the route, so that the planner follows it past midnight.
      onDateChange={(nextDate) => navigation.setParams({ date: nextDate === today ? undefined : nextDate })}
    />
  );
}
