import { getTrimester } from './pregnancy';

test.each([
  [0, 'First'],
  [13, 'First'],
  [14, 'Second'],
  [27, 'Second'],
  [28, 'Third'],
  [42, 'Third'],
])('puts %i completed weeks in the %s trimester', (weekCount, expectedName) => {
  expect(getTrimester(weekCount).name).toBe(expectedName);
});
