import MEDICATION_NAMES from './medication-names.json';
import { suggestMedicationNames } from './suggest-names';

test('holds at least 500 distinct names', () => {
  expect(new Set(MEDICATION_NAMES).size).toBeGreaterThanOrEqual(500);
});

test.each([
  [' PARACE', 'Paracetamol'],
  ['acetam', 'Acetaminophen'],
  ['glarg', 'Insulin glargine'],
])('suggests a name for %j', (text, expected) => {
  expect(suggestMedicationNames(text)).toEqual([expected]);
});

test('does not suggest what is already typed', () => {
  expect(suggestMedicationNames('ibuprofen')).toEqual([]);
});
