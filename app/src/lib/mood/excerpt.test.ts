import { splitExcerpt } from './excerpt';

test('the text is split at each match', () => {
  expect(splitExcerpt('At the\ncafé again', 'cafe')).toEqual([
    { text: 'At the ', isMatch: false },
    { text: 'café', isMatch: true },
    { text: ' again', isMatch: false },
  ]);
});

test('the excerpt starts a few words before a late match', () => {
  const parts = splitExcerpt(`${'word '.repeat(200)}river`, 'river');

  expect(parts.map((part) => part.text)).toEqual(['…', 'word '.repeat(11), 'river']);
});
