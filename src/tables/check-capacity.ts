import { utf8ToBytes } from '@noble/hashes/utils.js';
import { trim, trimEnd } from 'es-toolkit';
import { countCharacters } from './cell';
import type { ColumnType } from './column-type';
import { InvalidValueError } from './invalid-value-error';

const INTEGER_BIT_COUNTS: Record<string, number> = {
  tinyint: 8,
  smallint: 16,
  mediumint: 24,
  int: 32,
  bigint: 64,
};
const TEXT_BYTE_COUNTS: Record<string, number> = {
  tinytext: 255,
  text: 65_535,
  mediumtext: 16_777_215,
};
/** The most digits that `toExponential` returns. */
const MAX_DIGIT_COUNT = 101;
const JSON_TOKEN = /"[^"\\]*(?:\\.[^"\\]*)*"|:|-?\d[\d.e+-]*/gi;

function checkInteger(
  { name, size, isUnsigned }: ColumnType,
  text: string,
): void {
  // "1.000" is one to some people and a thousand to others.
  if (text.includes('.')) {
    throw new InvalidValueError('integer');
  }
  const bitCount = INTEGER_BIT_COUNTS[name] ?? size ?? 1;
  const max = BigInt(`0b${'1'.repeat(isUnsigned ? bitCount : bitCount - 1)}`);
  const min = isUnsigned ? BigInt(0) : -max - BigInt(1);
  if (BigInt(text) < min || BigInt(text) > max) {
    throw new InvalidValueError('range', {
      min: String(min),
      max: String(max),
    });
  }
}

function countFractionDigits(text: string): number {
  const [mantissa = '', exponent = '0'] = text.split(/e/i);
  const fraction = trimEnd(mantissa.split('.')[1] ?? '', '0');
  return fraction.length - Number(exponent);
}

function checkDecimal(
  { size, scale, isUnsigned }: ColumnType,
  text: string,
): void {
  if (isUnsigned && Number(text) < 0) {
    throw new InvalidValueError('negative');
  }
  if (size === null || scale === null) {
    return;
  }
  if (scale === 0 && text.includes('.')) {
    throw new InvalidValueError('integer');
  }
  if (countFractionDigits(text) > scale) {
    throw new InvalidValueError('scale', { max: scale });
  }
  const integerDigits = /^-?0?(\d*)/.exec(text)?.[1] ?? '';
  if (integerDigits.length > size - scale) {
    throw new InvalidValueError('integerDigits', { max: size - scale });
  }
}

function getSignificantDigits(text: string): string {
  return trim(text.replace(/e.*|\D/gi, ''), '0');
}

/** Checks that `storedValue` reads back as `text` at the precision in which it was typed. */
function checkPrecision(text: string, storedValue: number): void {
  const digits = getSignificantDigits(text);
  if (
    digits.length > MAX_DIGIT_COUNT ||
    getSignificantDigits(
      storedValue.toExponential(Math.max(digits.length - 1, 0)),
    ) !== digits
  ) {
    throw new InvalidValueError('precision');
  }
}

/** Even in strict mode, the database cuts off surplus white space without an error. */
function checkText({ name, size }: ColumnType, text: string): void {
  const storedText = name === 'char' ? trimEnd(text, ' ') : text;
  if (size !== null && countCharacters(storedText) > size) {
    throw new InvalidValueError('characterCount', { max: size });
  }
  const max = TEXT_BYTE_COUNTS[name];
  if (max && text !== text.trimEnd() && utf8ToBytes(text).length > max) {
    throw new InvalidValueError('byteCount', { max });
  }
}

function checkBinary({ name, size }: ColumnType, text: string): void {
  const byteCount = (text.length - '0x'.length) / 2;
  if (size !== null && name === 'binary' && byteCount !== size) {
    throw new InvalidValueError('exactByteCount', { max: size });
  }
  if (size !== null && name === 'varbinary' && byteCount > size) {
    throw new InvalidValueError('byteCount', { max: size });
  }
}

/** MySQL keeps one of several equal keys, and stores a number other than a 64-bit integer as a DOUBLE. */
function checkJson(text: string): void {
  const listTokens = (json: string): string[] => json.match(JSON_TOKEN) ?? [];
  const countKeys = (json: string): number =>
    listTokens(json).filter(token => token === ':').length;
  if (countKeys(text) !== countKeys(JSON.stringify(JSON.parse(text)))) {
    throw new InvalidValueError('duplicateKey');
  }
  for (const token of listTokens(text).filter(candidate =>
    /^[-\d]/.test(candidate),
  )) {
    const fitInteger = token.startsWith('-') ? BigInt.asIntN : BigInt.asUintN;
    if (
      /[.e]/i.test(token) ||
      fitInteger(64, BigInt(token)) !== BigInt(token)
    ) {
      checkPrecision(token, Number(token));
    }
  }
}

/** Throws `InvalidValueError` if `type` would round, pad or cut `text`, which is a result of `parseValue`. */
export function checkCapacity(type: ColumnType, text: string): void {
  switch (type.kind) {
    case 'integer':
    case 'bit':
      return checkInteger(type, text);
    case 'decimal':
      return checkDecimal(type, text);
    case 'float':
      checkDecimal(type, text);
      return checkPrecision(text, Math.fround(Number(text)));
    case 'double':
      checkDecimal(type, text);
      return checkPrecision(text, Number(text));
    case 'datetime':
    case 'timestamp':
    case 'time':
      if (countFractionDigits(text) > (type.size ?? 0)) {
        throw new InvalidValueError(type.size ? 'scale' : 'wholeSeconds', {
          max: type.size ?? 0,
        });
      }
      return;
    case 'text':
      return checkText(type, text);
    case 'binary':
      return checkBinary(type, text);
    case 'json':
      return checkJson(text);
  }
}
