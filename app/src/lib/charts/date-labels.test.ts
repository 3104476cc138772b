import { listDates } from '../time/calendar';
import { getDateAxisLabels } from './date-labels';

test('labels each day of a week with its initial', () => {
  const labels = getDateAxisLabels(listDates('2027-01-04', '2027-01-10'), '2027-01-10');

  expect(labels).toEqual(['M', 'T', 'W', 'T', 'F', 'S', 'S']);
});

test('labels only the first, middle and last day of a longer range', () => {
  const labels = getDateAxisLabels(listDates('2026-12-14', '2027-01-12'), '2027-01-12');

  expect(labels.filter(Boolean)).toEqual(['14 Dec', '29 Dec', 'Today']);
});
