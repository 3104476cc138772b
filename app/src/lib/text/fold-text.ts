export const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Letters that Unicode does not decompose, and the quotes that phone keyboards substitute. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes case, and separates each accent from its letter as one of `COMBINING_MARKS`. */
export function decomposeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Removes case and accents, for comparing `text` with a search query. */
export function foldText(text: string): string {
  return decomposeText(text).replace(COMBINING_MARKS, '');
}
