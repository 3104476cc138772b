const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}([.,\s]\d{3})+)$/;

/** Parses a non-negative integer, with or without thousands separators. Otherwise returns null. */
export function parseWholeNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (!WHOLE_NUMBER_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(/\D/g, ''));
  return Number.isSafeInteger(value) ? value : null;
}
