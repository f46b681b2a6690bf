import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { CalendarDate } from '@/utils/calendarDate';
import type { ToolId } from './toolIds';

export const PLANNER_SECTIONS = ['day', 'tasks', 'goals', 'analytics'] as const;
export type PlannerSection = (typeof PLANNER_SECTIONS)[number];

export type TabParamList = {
  Home: undefined;
  Tools: undefined;
  Planner: { section?: PlannerSection; date?: CalendarDate } | undefined;
  Journal: undefined;
  Library: undefined;
};

/** Parameters are ids, dates and numbers. Text that a user typed never travels in a route. */
export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `fileIds` are Library files to start with; `jobId` reopens a failed job; `options` presets the form. */
  Tool: { toolId: ToolId; fileIds?: string[]; jobId?: string; options?: Record<string, string | number> };
  Organizer: { fileId?: string } | undefined;
  Compare: { fileIds?: string[] } | undefined;
  Viewer: { fileId: string; pageNumber?: number };
  BlockEditor: { date: CalendarDate; blockId?: string; startMin?: number };
  Templates: { date: CalendarDate };
  Routines: undefined;
  StudyPlan: { fileId?: string } | undefined;
  Focus: { date?: CalendarDate; blockId?: string } | undefined;
  TaskEditor: { taskId?: string; fileIds?: string[] } | undefined;
  ApplicationChecklist: { taskId: string };
  RequirementEditor: { taskId: string; documentId?: string };
  DocumentPreparation: { taskId: string; documentId: string };
  Camera: undefined;
  GoalEditor: { goalId?: string } | undefined;
  GoalDetail: { goalId: string };
  Celebration: { goalId: string; dayCount: number };
  JournalEditor: { date: CalendarDate };
  Inbox: undefined;
  Digest: { date: CalendarDate };
  /** `date` is the last of the seven days. */
  Review: { date: CalendarDate };
  Settings: undefined;
  Backup: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export interface PlannerSectionProps {
  /** The segmented control that each section shows in its toolbar. */
  sectionSwitcher: ReactNode;
  /** The day that the planner shows. */
  date: CalendarDate;
  onDateChange(date: CalendarDate): void;
}
