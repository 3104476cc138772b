/** Languages whose month names do not collide. Only the layout without full_date needs them. */
const LANGUAGES = 'en de fr es pt it nl sv da nb fi pl cs sk hu ro tr ru uk bg el id'.split(' ');
const ENGLISH_MONTH =
  /^(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)$/;
const ENGLISH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

let monthByTranslatedName: Map<string, number> | undefined;

function listWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s\d.,/'-]+/)
    .filter((word) => word.length >= 3);
}

function indexTranslatedNames(): Map<string, number> {
  const monthByName = new Map<string, number>();
  for (const language of LANGUAGES) {
    for (const style of ['long', 'short'] as const) {
      // With a day, Slavic languages give the genitive that Daylio writes.
      const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: style });
      for (let month = 1; month <= 12; month += 1) {
        for (const word of listWords(format.format(new Date(2000, month - 1, 15)))) {
          monthByName.set(word, month);
        }
      }
    }
  }
  return monthByName;
}

/** Returns the month (1 to 12) that `text` names, or null. */
export function findNamedMonth(text: string): number | null {
  const words = listWords(text);
  const englishName = words.find((word) => ENGLISH_MONTH.test(word));
  if (englishName) return ENGLISH_PREFIXES.indexOf(englishName.slice(0, 3)) + 1;
  for (const word of words) {
    monthByTranslatedName ??= indexTranslatedNames();
    const month = monthByTranslatedName.get(word);
    if (month) return month;
  }
  return null;
}
