import openApi from '../../../../server/openapi.json';
import { createSleepEntry } from '../../../test/sleep-entry';
import {
  DURATION_LIMIT_MINUTES,
  formatHours,
  getBedTime,
  getDurationMinutes,
  getWakeTime,
  SLEEP_QUALITIES,
} from './entry';

const serverSchema = openApi.components.schemas.SleepEntryData;

const berlinDstNight = createSleepEntry('2027-03-27T22:00', '2027-03-28T05:00', {
  bed_utc_offset_minutes: 60,
  utc_offset_minutes: 120,
});

test('23:00 to 07:00 lasts 7 hours on the night that DST starts', () => {
  expect(getBedTime(berlinDstNight)).toBe('23:00');
  expect(getWakeTime(berlinDstNight)).toBe('07:00');
  expect(getDurationMinutes(berlinDstNight)).toBe(420);
});

test.each([
  [425, '7:05'],
  [479.6, '8:00'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatHours(minutes)).toBe(expected);
});

test("the duration limit equals the server's", () => {
  expect(DURATION_LIMIT_MINUTES).toBe(serverSchema['x-duration-limit-minutes']);
});

test("the quality range equals the server's", () => {
  expect(serverSchema.properties.quality).toMatchObject({
    minimum: SLEEP_QUALITIES[0],
    maximum: SLEEP_QUALITIES.at(-1),
  });
});
