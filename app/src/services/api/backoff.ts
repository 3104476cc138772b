/** Doubles with each failure, up to `maximumMs`. The jitter keeps devices from retrying together. */
export function getBackoffDelayMs(
  failureCount: number,
  firstMs: number,
  maximumMs: number,
): number {
  return Math.min(firstMs * 2 ** (failureCount - 1), maximumMs) * (0.75 + Math.random() / 4);
}
