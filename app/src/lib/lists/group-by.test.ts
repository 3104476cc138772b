import { groupBy } from './group-by';

test('keeps the order of the keys and of each group', () => {
  const groups = groupBy(['b2', 'a1', 'b1'], (text) => text[0]);

  expect([...groups]).toEqual([
    ['b', ['b2', 'b1']],
    ['a', ['a1']],
  ]);
});
