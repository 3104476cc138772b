import { formatDate } from '../time/format';

/** Labels every weekday of a week, and otherwise the first, middle and last of `dates`. */
export function getDateAxisLabels(dates: string[], today: string): (string | undefined)[] {
  if (dates.length <= 7) return dates.map((date) => formatDate(date, 'EEEEE'));
  const lastIndex = dates.length - 1;
  const labelledIndexes = [0, Math.round(lastIndex / 2), lastIndex];
  return dates.map((date, index) => {
    if (!labelledIndexes.includes(index)) return undefined;
    return date === today ? 'Today' : formatDate(date, 'd MMM');
  });
}
