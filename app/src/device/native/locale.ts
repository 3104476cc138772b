import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '../locale';

export const locale: Locale = {
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  getDefaultUnits: () => (getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric'),
  getTimeZone: () => getCalendars()[0].timeZone ?? '',
};
