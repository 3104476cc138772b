import { createDailyHabit } from '../../../test/habit-factory';
import { createMoodEntry } from '../../../test/mood-entry';
import { createSyncFixture } from '../../../test/sync-fixture';
import { removeWithUndo, saveWithUndo } from './undoable-writes';

test('undoing a new record removes it', () => {
  const { records } = createSyncFixture();

  saveWithUndo(records, 'mood_entry', 'a', createMoodEntry())();

  expect(records.get('mood_entry', 'a')).toBeNull();
});

test('undoing an edit restores the previous data', () => {
  const { records } = createSyncFixture();
  records.save('mood_entry', 'a', createMoodEntry({ score: 2 }));

  saveWithUndo(records, 'mood_entry', 'a', createMoodEntry({ score: 5 }))();

  expect(records.get('mood_entry', 'a').data.score).toBe(2);
});

test('undoing a synced deletion pushes the parent and only its own children again', async () => {
  const { records, sync, listRequests } = createSyncFixture();
  for (const id of ['a', 'b']) {
    records.save('habit', id, createDailyHabit('2027-01-04'));
    records.save('habit_check', `${id}:2027-01-04`, { habit_id: id, date: '2027-01-04' });
  }
  const undo = removeWithUndo(records, 'habit', 'a');
  await sync.syncNow();

  undo();
  await sync.syncNow();

  expect(listRequests().at(-1).changes).toMatchObject([
    { entity: 'habit', id: 'a', data: { name: 'Read' } },
    { entity: 'habit_check', id: 'a:2027-01-04', data: { date: '2027-01-04' } },
  ]);
});
