/** The server prints a FLOAT with at most FLT_DIG significant digits. */
const FLOAT_DIGIT_COUNT = 6;
/** A column's `decimals` has this value or more if its type has no scale. */
const UNSPECIFIED_SCALE = 31;
const MAX_POSITIONAL_EXPONENT = 14;
const MIN_POSITIONAL_EXPONENT = -15;
/** Matches an exponential number whose seventh and last digit is a 5 after an even digit. */
const FLOAT_TIE_ABOVE_EVEN = /(\.\d{4}[02468])5e/;

/** The server rounds an exact tie to the even digit, where `toPrecision` rounds up. */
function roundToFloatDigits(value: number): number {
  const withoutTie = value.toExponential().replace(FLOAT_TIE_ABOVE_EVEN, '$1e');
  return Number(Number(withoutTie).toPrecision(FLOAT_DIGIT_COUNT));
}

/** Like `toFixed`, but rounds an exact tie to the even digit. */
function formatFixed(value: number, scale: number): string {
  // A tie is an odd multiple of 2^-(scale + 1). Every second one lies above an even digit.
  const isTieAboveEven = (value * 2 ** (scale + 1)) % 4 === 1;
  return isTieAboveEven
    ? value.toFixed(scale + 1).replace(/\.?5$/, '')
    : value.toFixed(scale);
}

function formatPositional(digits: string, exponent: number): string {
  if (exponent < 0) {
    return `0.${'0'.repeat(-exponent - 1)}${digits}`;
  }
  const integer = digits.slice(0, exponent + 1).padEnd(exponent + 1, '0');
  const fraction = digits.slice(exponent + 1);
  return fraction ? `${integer}.${fraction}` : integer;
}

/** Formats a DOUBLE as the server does in the text protocol, such as "1e100" and "0.0000001". */
export function formatDouble(value: number, scale: number): string {
  if (value < 0) {
    return `-${formatDouble(-value, scale)}`;
  }
  const [mantissa = '', exponentText] = value.toExponential().split('e');
  const digits = mantissa.replace('.', '');
  const exponent = Number(exponentText);
  const fractionLength = digits.length - exponent - 1;

  if (scale < UNSPECIFIED_SCALE) {
    return fractionLength > scale
      ? formatFixed(value, scale)
      : formatPositional(digits + '0'.repeat(scale - fractionLength), exponent);
  }
  const isPositional =
    exponent >= MIN_POSITIONAL_EXPONENT &&
    (exponent <= MAX_POSITIONAL_EXPONENT || fractionLength > 0);
  return isPositional
    ? formatPositional(digits, exponent)
    : `${mantissa}e${exponent}`;
}

/** Formats a FLOAT as the server does in the text protocol: "1.1", not "1.100000023841858". */
export function formatFloat(value: number, scale: number): string {
  return formatDouble(
    scale < UNSPECIFIED_SCALE ? value : roundToFloatDigits(value),
    scale,
  );
}
