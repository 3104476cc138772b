// Hermes constructs a formatter through the platform's ICU, which is slow in a list.
const formatsByCurrency = new Map<string, Intl.NumberFormat>();

/** Formats integer minor units of an ISO 4217 `currency`, as "$64.00" or "¥6,400". */
export function formatMoney(amountMinor: number, currency: string): string {
  const format =
    formatsByCurrency.get(currency) ??
    new Intl.NumberFormat('en-US', { style: 'currency', currency });
  formatsByCurrency.set(currency, format);
  const { maximumFractionDigits = 2 } = format.resolvedOptions();
  return format.format(amountMinor / 10 ** maximumFractionDigits);
}
