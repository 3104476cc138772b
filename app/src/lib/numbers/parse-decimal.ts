const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a number typed with a decimal point or a decimal comma. Returns null for any other
 * `text`. A single separator is always the decimal one; counts use `parseWholeNumber`.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}
