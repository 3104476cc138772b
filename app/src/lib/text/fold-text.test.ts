import { foldText } from './fold-text';

test.each([
  ['Énergie', 'energie'],
  ['Straße', 'strasse'],
  ['Œstradiol', 'oestradiol'],
  ['Łódź', 'lodz'],
  ['Men’s health', "men's health"],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
