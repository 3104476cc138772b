import type { MoodDay } from '@/lib/mood/entry';
import { splitExcerpt } from '@/lib/mood/excerpt';
import { formatCount } from '@/lib/numbers/format';

/** Returns the start of the day's first note, or else its number of check-ins. */
export function describeDay({ entries }: MoodDay): string {
  const journal = entries.find((entry) => entry.journal)?.journal;
  const [excerpt] = splitExcerpt(journal ?? '', '');
  return excerpt?.text ?? formatCount(entries.length, 'check-in');
}
