import { createMoodRecord } from '../../../test/mood-record';
import { createTagFormSchema } from './tag-form';
import {
  createTag,
  getTagRowId,
  listMoodTags,
  orderRecentTagsFirst,
  resolveImportedTags,
  swapTags,
} from './tags';

function createRow(key, fields = {}, id = 'a') {
  return { id, data: { key, name: key, icon: 'tag', position: 1, is_archived: false, ...fields } };
}

const listNames = (tags) => tags.map((tag) => tag.name);
const RENAMED_TAGS = listMoodTags([createRow('Work', { name: 'Office' })]);

describe('listMoodTags', () => {
  test('the default tags need no rows', () => {
    expect(listNames(listMoodTags([])).slice(0, 3)).toEqual(['Outdoors', 'Work', 'Friends']);
  });

  test('a row replaces the default tag with its key', () => {
    expect(listNames(RENAMED_TAGS).slice(0, 3)).toEqual(['Outdoors', 'Office', 'Friends']);
  });

  test('of two rows for one key, the greater id wins', () => {
    const rows = [createRow('Work', { name: 'Studio' }, 'b'), createRow('Work', {}, 'a')];

    expect(listMoodTags(rows)[1]).toMatchObject({ id: 'b', name: 'Studio' });
  });
});

describe('createTag', () => {
  test('a new tag comes last and has its name as key', () => {
    expect(createTag(listMoodTags([]), 'Choir', 'music')).toMatchObject({
      key: 'Choir',
      position: 12,
    });
  });

  test("a new tag does not take over a renamed tag's entries", () => {
    expect(createTag(RENAMED_TAGS, 'Work', 'tag')).toMatchObject({ key: 'Work (2)', name: 'Work' });
  });
});

describe('swapTags', () => {
  test('only the two swapped tags change', () => {
    const tags = listMoodTags([]);

    expect(swapTags(tags, tags[1], tags[2])).toMatchObject([
      { key: 'Friends', position: 1 },
      { key: 'Work', position: 2 },
    ]);
  });

  test('tags that two phones gave one position can be swapped', () => {
    const tags = listMoodTags([
      createRow('Art', { position: 12 }),
      createRow('Choir', { position: 12 }),
    ]);

    expect(swapTags(tags, tags[12], tags[13])).toMatchObject([{ key: 'Art', position: 13 }]);
  });
});

test('the last-used tags come first', () => {
  const entries = [
    createMoodRecord('2027-01-04', { tags: ['Travel'] }),
    createMoodRecord('2027-01-05', { tags: ['Coffee'] }),
  ];

  const tags = orderRecentTagsFirst(listMoodTags([]), entries);

  expect(listNames(tags).slice(0, 3)).toEqual(['Coffee', 'Travel', 'Outdoors']);
});

describe('resolveImportedTags', () => {
  const importTags = (tags) =>
    resolveImportedTags(
      [{ id: 'a', data: createMoodRecord('2027-01-04', { tags }) }],
      RENAMED_TAGS,
    );

  test('a name matches the name or key of a tag in any case', () => {
    expect(importTags(['friends', 'office', 'work']).records[0].data.tags).toEqual([
      'Friends',
      'Work',
    ]);
  });

  test('an unknown name becomes one new tag', () => {
    expect(listNames(importTags(['pottery', 'Pottery']).newTags)).toEqual(['pottery']);
  });
});

test.each([
  ['  ', 'Give the tag a name.'],
  [' office ', 'You already have this tag.'],
  ['a'.repeat(61), 'Use 60 characters or fewer.'],
])('the tag form refuses the name %p', (name, expected) => {
  const { error } = createTagFormSchema(RENAMED_TAGS).safeParse({ name, icon: 'tag' });

  expect(error.issues[0].message).toBe(expected);
});

test('two phones save a default tag under one row id', () => {
  const [tag] = listMoodTags([]);

  expect(getTagRowId(tag, () => 'first')).toBe(getTagRowId(tag, () => 'second'));
});

test("the row id of the member's own tag is not derived from its name", () => {
  expect(getTagRowId(createTag([], 'Therapy', 'tag'), () => 'random')).toBe('random');
});
