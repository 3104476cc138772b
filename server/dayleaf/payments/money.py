"""Amounts in integer minor units."""

from decimal import Decimal

from babel.numbers import format_currency

# From ISO 4217's list of 2026-01-01. Babel's exponents differ (0 for HUF and IQD).
DEFAULT_EXPONENT = 2
EXPONENT_EXCEPTIONS = {
    0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF",
    3: "BHD IQD JOD KWD LYD OMR TND",
    4: "CLF UYW",
}


def _get_exponent(currency: str) -> int:
    matches = (exponent for exponent, codes in EXPONENT_EXCEPTIONS.items() if currency in codes)
    return next(matches, DEFAULT_EXPONENT)


def format_money(amount_minor: int, currency: str) -> str:
    exponent = _get_exponent(currency)
    amount = Decimal(amount_minor).scaleb(-exponent)
    pattern = f"¤#,##{0:.{exponent}f}"
    return format_currency(amount, currency, pattern, locale="en", currency_digits=False)
