import { plannerPresets } from './plannerPresets';

export const planner = { presets: plannerPresets };
