import { createMemoryDevice } from '../../../test/memory-device';
import { openAccountServices } from '../../../test/stored-session';
import { createRun } from '../../../test/workout';
import type { RecordStore } from './record-store';

function createFixture() {
  const device = createMemoryDevice();
  const restart = () => openAccountServices(device).records;
  const records = restart();
  records.save('workout', 'december', createRun({ startedAt: '2026-12-10T08:00:00Z' }));
  records.save('workout', 'january', createRun({ startedAt: '2027-01-10T08:00:00Z' }));
  records.listMonthSummaries('workout');
  return { records, restart };
}

function listWorkoutCounts(records: RecordStore) {
  return records.listMonthSummaries('workout').map(({ summary }) => summary.workoutCount);
}

afterEach(() => jest.restoreAllMocks());

it('reads no record of an unchanged month after a restart', () => {
  const records = createFixture().restart();
  const parse = jest.spyOn(JSON, 'parse');

  const counts = listWorkoutCounts(records);

  expect(counts).toEqual([1, 1]);
  expect(parse).not.toHaveBeenCalledWith(expect.stringContaining('started_at'));
});

it('summarises both months again when a record moves between them', () => {
  const { records } = createFixture();

  records.save('workout', 'january', createRun({ startedAt: '2026-12-20T08:00:00Z' }));

  expect(listWorkoutCounts(records)).toEqual([2, 0]);
});

it('keeps no outdated summary when the app ends after a deletion', () => {
  const { records, restart } = createFixture();

  records.remove('workout', 'december');

  expect(listWorkoutCounts(restart())).toEqual([0, 1]);
});
