import { getCalendars, getLocales } from 'expo-localization';
import { locale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

it.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  [null, 'metric'],
])('maps the measurement system %p to %s units', (measurementSystem, expectedUnits) => {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem }]);

  expect(locale.getDefaultUnits()).toBe(expectedUnits);
});

it.each([
  [false, false],
  [null, true],
])('maps the 24-hour setting %p to %p', (uses24hourClock, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);

  expect(locale.uses24HourClock()).toBe(expected);
});

it.each([
  ['Europe/Berlin', 'Europe/Berlin'],
  [null, ''],
])('maps the time zone %p to %p', (timeZone, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);

  expect(locale.getTimeZone()).toBe(expected);
});
