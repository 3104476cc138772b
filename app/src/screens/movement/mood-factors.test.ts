import { createMemoryDevice } from '../../../test/memory-device';
import { openAccountServices } from '../../../test/stored-session';
import { createRun } from '../../../test/workout';
import { listMovementFactors } from './mood-factors';

it('offers no factor before anything was tracked', () => {
  const { records } = openAccountServices(createMemoryDevice());

  expect(listMovementFactors(records, '2027-01-01', '2027-01-11')).toEqual([]);
});

it('tracks workouts from the first one onwards', () => {
  const { records } = openAccountServices(createMemoryDevice());
  records.save('workout', 'run', createRun({ startedAt: '2027-01-10T08:00:00Z' }));

  const [factor] = listMovementFactors(records, '2027-01-01', '2027-01-11');

  expect(Object.fromEntries(factor!.presenceByDate)).toEqual({
    '2027-01-10': true,
    '2027-01-11': false,
  });
});
