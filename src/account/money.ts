/** From ISO 4217. `Intl` differs by platform, and an order is also read on the user's other devices. */
const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

function getMinorUnitsPerMajor(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) {
    return 1;
  }
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 1000 : 100;
}

export function convertToMinorUnits(
  priceMicros: number,
  currency: string,
): number {
  return Math.round((priceMicros * getMinorUnitsPerMajor(currency)) / 1e6);
}

export function formatAmount(amountMinor: number, currency: string): string {
  const amount = amountMinor / getMinorUnitsPerMajor(currency);
  return amount.toLocaleString('en', { style: 'currency', currency });
}
