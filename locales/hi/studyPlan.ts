import type { studyPlan as english } from '../en/studyPlan';

export const studyPlan: typeof english = {};
