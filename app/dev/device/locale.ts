import type { Locale } from '@/device/locale';

export const locale: Locale = {
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
  getDefaultUnits: () => (navigator.language === 'en-US' ? 'imperial' : 'metric'),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
