import { analytics } from './analytics';
import { applications } from './applications';
import { attachments } from './attachments';
import { backup } from './backup';
import { camera } from './camera';
import { common } from './common';
import { focus } from './focus';
import { goals } from './goals';
import { home } from './home';
import { imageTools } from './imageTools';
import { journal } from './journal';
import { library } from './library';
import { onboarding } from './onboarding';
import { planner } from './planner';
import { reminders } from './reminders';
import { settings } from './settings';
import { studyPlan } from './studyPlan';
import { tasks } from './tasks';
import { tools } from './tools';
import { viewer } from './viewer';

export const hi = {
  analytics,
  applications,
  attachments,
  backup,
  camera,
  common,
  focus,
  goals,
  home,
  imageTools,
  journal,
  library,
  onboarding,
  planner,
  reminders,
  settings,
  studyPlan,
  tasks,
  tools,
  viewer,
};
