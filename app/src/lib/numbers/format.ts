const integerFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

/** Rounds `value` and groups its thousands: "6,240". */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Returns "1 day" or "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "12 kB" or "3.4 MB". */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  return kilobyteCount < 1000 ? `${kilobyteCount} kB` : `${(byteCount / 1e6).toFixed(1)} MB`;
}
