// The binary protocol omits trailing fields that are zero, so a zero date has no bytes at all.

const DATETIME_BYTE_COUNT = 11;
const TIME_BYTE_COUNT = 12;
const MAX_FRACTION_LENGTH = 6;

function padNumber(value = 0, length = 2): string {
  return String(value).padStart(length, '0');
}

function formatFraction(microseconds: number, scale: number): string {
  // An expression without a fixed scale has a fraction only if it is not zero.
  const hasFraction =
    scale > MAX_FRACTION_LENGTH ? microseconds > 0 : scale > 0;
  return hasFraction
    ? `.${padNumber(microseconds, MAX_FRACTION_LENGTH).slice(0, scale)}`
    : '';
}

/** `bytes` holds the year (2 bytes), month and day. */
export function formatDate(bytes: Buffer): string {
  const year = bytes.length > 0 ? bytes.readUInt16LE(0) : 0;
  return `${padNumber(year, 4)}-${padNumber(bytes[2])}-${padNumber(bytes[3])}`;
}

function formatClock(hours = 0, minutes = 0, seconds = 0): string {
  return `${padNumber(hours)}:${padNumber(minutes)}:${padNumber(seconds)}`;
}

/** `bytes` holds a date, then the hour, minute, second and microseconds (4 bytes). */
export function formatDateTime(bytes: Buffer, scale: number): string {
  const microseconds =
    bytes.length === DATETIME_BYTE_COUNT ? bytes.readUInt32LE(7) : 0;
  const clock = formatClock(bytes[4], bytes[5], bytes[6]);
  return `${formatDate(bytes)} ${clock}${formatFraction(microseconds, scale)}`;
}

/** `bytes` holds the sign, days (4 bytes), hours, minutes, seconds and microseconds (4 bytes). */
export function formatTime(bytes: Buffer, scale: number): string {
  const sign = bytes[0] ? '-' : '';
  const hours =
    bytes.length > 0 ? bytes.readUInt32LE(1) * 24 + bytes.readUInt8(5) : 0;
  const microseconds =
    bytes.length === TIME_BYTE_COUNT ? bytes.readUInt32LE(8) : 0;
  const clock = formatClock(hours, bytes[6], bytes[7]);
  return `${sign}${clock}${formatFraction(microseconds, scale)}`;
}
