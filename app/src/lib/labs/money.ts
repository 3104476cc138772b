// ISO 4217's exponents. Intl's differ (0 for PKR and IQD), and vary with the platform's version.
const DEFAULT_EXPONENT = 2;
export const EXPONENT_EXCEPTIONS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

// Hermes constructs a formatter through the platform's ICU, which is slow in a list.
const formatsByCurrency = new Map<string, Intl.NumberFormat>();

function getExponent(currency: string): number {
  const exception = Object.entries(EXPONENT_EXCEPTIONS).find(([, codes]) =>
    codes.includes(currency),
  );
  return exception ? Number(exception[0]) : DEFAULT_EXPONENT;
}

/** Formats integer minor units of an ISO 4217 `currency`, as "$64.00" or "¥6,400". */
export function formatMoney(amountMinor: number, currency: string): string {
  const exponent = getExponent(currency);
  const format =
    formatsByCurrency.get(currency) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    });
  formatsByCurrency.set(currency, format);
  return format.format(amountMinor / 10 ** exponent);
}
