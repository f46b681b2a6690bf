import { plannerPresets } from './plannerPresets';
import type { planner as english } from '../en/planner';

export const planner: typeof english = { presets: plannerPresets };
