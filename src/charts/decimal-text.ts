const DECIMAL_PATTERN = /^(-?\d+)(?:\.(\d+))?(?:e([+-]?\d{1,3}))?$/i;

export function isDecimalText(text: string): boolean {
  return DECIMAL_PATTERN.test(text) && Number.isFinite(Number(text));
}

/** Adds thousands separators and never rounds. Drops leading zeros, and trailing ones after two decimals. */
export function formatDecimalText(text: string): string {
  return text
    .replace(/0*(\d+)/, (_, integer: string) =>
      integer.replace(/\B(?=(\d{3})+$)/g, ','),
    )
    .replace(/(\.\d\d+?)0+$/, '$1');
}

/** The value is `coefficient / 10 ** scale`. */
function parseDecimal(text: string): { coefficient: string; scale: number } {
  const [, integer = '0', fraction = '', exponent = '0'] =
    DECIMAL_PATTERN.exec(text) ?? [];
  return {
    coefficient: integer + fraction,
    scale: fraction.length - Number(exponent),
  };
}

/** Adds non-negative decimals without rounding. */
export function sumDecimalTexts(texts: string[]): string {
  const terms = texts.map(parseDecimal);
  const scale = Math.max(0, ...terms.map(term => term.scale));
  const digits = terms
    .map(term => BigInt(term.coefficient + '0'.repeat(scale - term.scale)))
    .reduce((total, term) => total + term, BigInt(0))
    .toString()
    .padStart(scale + 1, '0');
  return scale === 0
    ? digits
    : `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}
