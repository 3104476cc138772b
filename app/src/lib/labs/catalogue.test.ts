import { searchTests, toggleTest } from './catalogue';

const createTest = (id, fields = {}) => ({
  id,
  name: id,
  category: 'General',
  description: '',
  contents: [],
  included_test_ids: [],
  ...fields,
});

const IRON = createTest('Iron studies', { contents: ['Ferritin'] });
const VITAMIN_C = createTest('Vitamin C');
const VITAMIN_D = createTest('Vitamin D');
const PACKAGE = createTest('Énergie', { included_test_ids: [IRON.id] });

it.each([
  ['ferr', [IRON]],
  ['D vitamin', [VITAMIN_D]],
  ['ENERGIE', [PACKAGE]],
  ['  ', [IRON, VITAMIN_C, VITAMIN_D, PACKAGE]],
  ['zinc', []],
])('searches for %p', (query, expected) => {
  expect(searchTests([IRON, VITAMIN_C, VITAMIN_D, PACKAGE], query)).toEqual(expected);
});

it('removes a test that was selected', () => {
  expect(toggleTest([IRON, VITAMIN_D], IRON)).toEqual([VITAMIN_D]);
});

it('replaces a test with a package that includes it', () => {
  expect(toggleTest([IRON, VITAMIN_D], PACKAGE)).toEqual([VITAMIN_D, PACKAGE]);
});

it('does not add a test that a selected package includes', () => {
  expect(toggleTest([PACKAGE], IRON)).toEqual([PACKAGE]);
});
