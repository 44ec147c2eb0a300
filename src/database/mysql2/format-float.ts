/** The server prints a FLOAT with at most FLT_DIG significant digits. */
const FLOAT_DIGIT_COUNT = 6;
/** A column's `decimals` has this value or more if its type has no scale. */
const UNSPECIFIED_SCALE = 31;
const MAX_POSITIONAL_EXPONENT = 14;
const MIN_POSITIONAL_EXPONENT = -15;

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
      ? value.toFixed(scale)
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
    scale < UNSPECIFIED_SCALE
      ? value
      : Number(value.toPrecision(FLOAT_DIGIT_COUNT)),
    scale,
  );
}
