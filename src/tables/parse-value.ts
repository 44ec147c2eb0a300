import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { isJSON } from 'es-toolkit';
import type { ColumnType } from './column-type';
import { InvalidValueError } from './invalid-value-error';
import { straightenQuotes } from './straighten-quotes';

const NUMBER_PATTERN = /^([+-]?)(?=\.?\d)(\d*)(?:\.(\d*))?(e[+-]?\d+)?$/i;
const DATE_TIME_PATTERN =
  /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:(?:T|\s+)(.+))?$/i;
const TIME_PATTERN = /^(-?)(\d{1,3}):([0-5]\d)(?::([0-5]\d)(\.\d+)?)?$/;
const MAX_DECIMAL_PRECISION = 65;
const MAX_DECIMAL_SCALE = 30;
const MAX_SECOND_SCALE = 6;

function parseNumber({ kind, scale }: ColumnType, input: string): string {
  if (input.includes(',')) {
    throw new InvalidValueError('comma');
  }
  const match = NUMBER_PATTERN.exec(input.replace(/^[−–]/, '-'));
  const isApproximate = kind === 'float' || kind === 'double';
  if (!match || (match[4] && !isApproximate)) {
    throw new InvalidValueError('number');
  }
  const [, sign, digits = '', fraction = '', exponent = ''] = match;
  const integer = digits.replace(/^0+/, '');
  const text = `${sign === '-' ? '-' : ''}${integer || '0'}${
    fraction && `.${fraction}`
  }${exponent}`;
  const isRepresentable = isApproximate
    ? Number.isFinite(
        kind === 'float' ? Math.fround(Number(text)) : Number(text),
      )
    : integer.length + fraction.length <= MAX_DECIMAL_PRECISION &&
      fraction.length <= Math.max(MAX_DECIMAL_SCALE, scale ?? 0);
  if (!isRepresentable) {
    throw new InvalidValueError('precision');
  }

  return text;
}

/** Returns null unless `input` is a time whose hours are within `maxHourCount` of zero. */
function parseTime(input: string, maxHourCount: number): string | null {
  const [, sign, hours, minutes, seconds = '00', fraction = ''] =
    TIME_PATTERN.exec(input) ?? [];
  if (hours === undefined || Number(hours) > maxHourCount) {
    return null;
  }
  const significantFraction = fraction.replace(/\.?0*$/, '');
  if (significantFraction.length > '.'.length + MAX_SECOND_SCALE) {
    throw new InvalidValueError('precision');
  }
  return `${sign}${hours.padStart(
    2,
    '0',
  )}:${minutes}:${seconds}${significantFraction}`;
}

/** Accepts only year-first dates, since 03/04/2027 is March to some people and April to others. */
function parseDateTime({ kind }: ColumnType, input: string): string {
  const formatCode = kind === 'date' ? 'date' : 'datetime';
  const [, year, month = '', day = '', timeInput] =
    DATE_TIME_PATTERN.exec(input) ?? [];
  if (year === undefined || (kind === 'date' && timeInput)) {
    throw new InvalidValueError(formatCode);
  }
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (date !== '0000-00-00' && !isValid(parseISO(date))) {
    throw new InvalidValueError('calendar');
  }
  if (timeInput === undefined) {
    return date;
  }
  if (/\d\s*(z|utc|[+-]\d\d(:?\d\d)?)$/i.test(timeInput)) {
    throw new InvalidValueError('timeZone');
  }
  const time = parseTime(timeInput, 23);
  if (time === null || time.startsWith('-')) {
    throw new InvalidValueError(formatCode);
  }
  return `${date} ${time}`;
}

function parseDuration(input: string): string {
  const time = parseTime(input, 838);
  if (time === null) {
    throw new InvalidValueError('time');
  }
  return time;
}

/** The database would read a two-digit year as one between 1970 and 2069. */
function parseYear(input: string): string {
  if (!/^(0000|[1-9]\d{3})$/.test(input)) {
    throw new InvalidValueError('year');
  }
  return input;
}

/** Also accepts a UUID with its hyphens. */
function parseHexadecimal(input: string): string {
  const digits = input.replace(/^0x|[\s-]/gi, '');
  if (/[^\da-f]/i.test(digits) || digits.length % 2 !== 0) {
    throw new InvalidValueError('hexadecimal');
  }
  return `0x${digits.toUpperCase()}`;
}

function parseJson(input: string): string {
  const text = [input, straightenQuotes(input)].find(isJSON);
  if (text === undefined) {
    throw new InvalidValueError('json');
  }
  return text;
}

/** Converts typed text to the database's notation for `type`. Throws `InvalidValueError`. */
export function parseValue(type: ColumnType, rawInput: string): string {
  const { kind } = type;
  const input = rawInput.trim();
  if (kind === 'text' || kind === 'enum' || kind === 'set') {
    return rawInput;
  }
  if (kind === 'binary') {
    return parseHexadecimal(input);
  }
  if (input === '') {
    throw new InvalidValueError('required');
  }
  switch (kind) {
    case 'date':
    case 'datetime':
    case 'timestamp':
      return parseDateTime(type, input);
    case 'time':
      return parseDuration(input);
    case 'year':
      return parseYear(input);
    case 'json':
      return parseJson(input);
    case 'other':
      return input;
    default:
      return parseNumber(type, input);
  }
}
