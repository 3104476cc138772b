import MEDICATION_NAMES from './medication-names.json';

const MINIMUM_QUERY_LENGTH = 2;
const SUGGESTION_COUNT = 4;

/** Suggests names with a word that starts with `text`. The list is bundled, so no request is made. */
export function suggestMedicationNames(text: string): string[] {
  const query = text.trim().toLowerCase();
  if (query.length < MINIMUM_QUERY_LENGTH) return [];
  const names = MEDICATION_NAMES.filter((name) => name.toLowerCase() !== query);
  return [
    ...names.filter((name) => name.toLowerCase().startsWith(query)),
    ...names.filter((name) => name.toLowerCase().includes(` ${query}`)),
  ].slice(0, SUGGESTION_COUNT);
}
