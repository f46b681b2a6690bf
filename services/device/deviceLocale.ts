import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '@/services/interfaces/DeviceLocale';

export const deviceLocale: DeviceLocale = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
