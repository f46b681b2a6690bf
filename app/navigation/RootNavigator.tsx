import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { RootStackParamList } from '@/constants/routes';
import { ApplicationChecklistScreen } from '@/features/applications/screens/ApplicationChecklistScreen';
import { DocumentPreparationScreen } from '@/features/applications/screens/DocumentPreparationScreen';
import { RequirementEditorScreen } from '@/features/applications/screens/RequirementEditorScreen';
import { BackupScreen } from '@/features/backup/screens/BackupScreen';
import { CameraScreen } from '@/features/camera/screens/CameraScreen';
import { CompareScreen } from '@/features/compare/screens/CompareScreen';
import { FocusScreen } from '@/features/focus/screens/FocusScreen';
import { CelebrationScreen } from '@/features/goals/screens/CelebrationScreen';
import { GoalDetailScreen } from '@/features/goals/screens/GoalDetailScreen';
import { GoalEditorScreen } from '@/features/goals/screens/GoalEditorScreen';
import { InboxScreen } from '@/features/inbox/screens/InboxScreen';
import { JournalEditorScreen } from '@/features/journal/screens/JournalEditorScreen';
import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';
import { OrganizerScreen } from '@/features/organizer/screens/OrganizerScreen';
import { BlockEditorScreen } from '@/features/planner/screens/BlockEditorScreen';
import { DigestScreen } from '@/features/reminders/screens/DigestScreen';
import { ReviewScreen } from '@/features/reminders/screens/ReviewScreen';
import { RoutinesScreen } from '@/features/routines/screens/RoutinesScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { useSettings } from '@/features/settings/settingsStore';
import { StudyPlanScreen } from '@/features/studyPlan/screens/StudyPlanScreen';
import { TaskEditorScreen } from '@/features/tasks/screens/TaskEditorScreen';
import { TemplatesScreen } from '@/features/templates/screens/TemplatesScreen';
import { ToolScreen } from '@/features/tools/screens/ToolScreen';
import { ViewerScreen } from '@/features/viewer/screens/ViewerScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// iOS 26 goes back on a swipe from anywhere, which competes with sliders and the crop, zoom and page gestures.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactNode {
  const { onboarded } = useSettings();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Tool" component={ToolScreen} />
          <Stack.Screen name="Organizer" component={OrganizerScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="Viewer" component={ViewerScreen} />
          <Stack.Screen name="BlockEditor" component={BlockEditorScreen} />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
          <Stack.Screen name="Routines" component={RoutinesScreen} />
          <Stack.Screen name="StudyPlan" component={StudyPlanScreen} />
          <Stack.Screen name="Focus" component={FocusScreen} />
          <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
          <Stack.Screen name="ApplicationChecklist" component={ApplicationChecklistScreen} />
          <Stack.Screen name="RequirementEditor" component={RequirementEditorScreen} />
          <Stack.Screen name="DocumentPreparation" component={DocumentPreparationScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
          <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
          <Stack.Screen name="Celebration" component={CelebrationScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
          <Stack.Screen name="Inbox" component={InboxScreen} />
          <Stack.Screen name="Digest" component={DigestScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
