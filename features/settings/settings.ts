import { boolean, number, object, string, type InferType } from 'yup';
import { LANGUAGES } from '@/locales/translate';
import { clockTimeSchema } from '@/utils/fieldSchemas';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = object({
  language: string().oneOf(LANGUAGES).default('en'),
  theme: string().oneOf(THEME_PREFERENCES).default('system'),
  isQuietHoursEnabled: boolean().default(false),
  quietStart: clockTimeSchema.default('22:00'),
  quietEnd: clockTimeSchema.default('07:00'),
  isDigestEnabled: boolean().default(true),
  digestTime: clockTimeSchema.default('08:00'),
  isReviewEnabled: boolean().default(true),
  reviewWeekday: number().integer().min(0).max(6).default(0),
  reviewTime: clockTimeSchema.default('19:00'),
  /** Null means no reminder; 0 means at the due time. */
  defaultLeadMin: number().integer().min(0).nullable().default(15),
  onboarded: boolean().default(false),
});

export type Settings = InferType<typeof settingsSchema>;

export const settingsCollection = { name: 'settings', schema: settingsSchema };
export const SETTINGS_KEY = 'current';
