import { createRun, createTypedWorkout } from '../../../test/workout';
import type { Units } from '../run/units';
import type { FullWorkout } from './workout';
import {
  createWorkoutFormSchema,
  getWorkoutFormValues,
  type WorkoutFormValues,
} from './workout-form';

const NOW = { at: '2027-01-11T12:00:00.000Z', utc_offset_minutes: 0 };

function submitForm(
  changes: Partial<WorkoutFormValues>,
  saved: FullWorkout | null = null,
  units: Units = 'metric',
) {
  const schema = createWorkoutFormSchema({
    saved,
    units,
    getCurrentTime: () => Date.parse(NOW.at),
  });
  const { data, error } = schema.safeParse({
    ...getWorkoutFormValues(saved, units, NOW),
    ...changes,
  });
  return { workout: data, invalidFields: error?.issues.map(({ path }) => path[0]) };
}

it('builds a typed workout, with the distance in metres', () => {
  const { workout } = submitForm({ minutes: '30', kcal: '150', distance: '2,5' }, null, 'imperial');

  expect(workout).toEqual(
    createTypedWorkout({
      type: 'walk',
      minutes: 30,
      kcal: 150,
      distance_m: 4023.36,
      started_at: NOW.at,
    }),
  );
});

it.each([
  ['minutes', ''],
  ['minutes', '0'],
  ['minutes', '1441'],
  ['minutes', '12.5'],
  ['kcal', '20001'],
  ['kcal', 'many'],
  ['distance', '0'],
  ['distance', '1001'],
  ['name', 'x'.repeat(101)],
  ['start', { ...NOW, at: '2027-01-11T12:01:00.000Z' }],
])('rejects %s %j', (name, value) => {
  expect(submitForm({ minutes: '30', [name]: value }).invalidFields).toEqual([name]);
});

it('ignores the hidden distance of a type that has none', () => {
  expect(submitForm({ type: 'yoga', minutes: '30', distance: 'x' }).workout?.distance_m).toBeNull();
});

it.each([createTypedWorkout({ type: 'swim', distance_m: 1234.5678 }), createRun()])(
  'leaves the untouched fields of workout %# exactly as they were',
  (saved) => {
    expect(submitForm({ name: ' New ' }, saved, 'imperial').workout).toEqual({
      ...saved,
      name: 'New',
    });
  },
);

it('renames a route that lasted longer than a typed workout may', () => {
  const saved = createRun({ meters: 200_000, seconds: 100_000, startedAt: '2027-01-01T00:00:00Z' });

  expect(submitForm({ name: 'Tour' }, saved).workout?.minutes).toBe(1667);
});

it('moves the times of a backdated route', () => {
  const at = '2026-12-24T07:00:00.000Z';

  const { workout } = submitForm({ start: { ...NOW, at } }, createRun());

  expect(workout).toEqual(createRun({ startedAt: at }));
});

it('rejects a start from which the route would end in the future', () => {
  const start = { ...NOW, at: '2027-01-11T11:58:00.000Z' };

  expect(submitForm({ start }, createRun()).invalidFields).toEqual(['start']);
});

it('removes the best efforts of a run that becomes a ride', () => {
  const { workout } = submitForm({ type: 'ride' }, createRun());

  expect(workout?.route_summary?.best_efforts).toEqual({});
});
