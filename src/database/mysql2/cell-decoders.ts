import mysql from 'mysql2';
import type { CellValue, ResultColumnKind } from '../query';
import { formatDouble, formatFloat } from './format-float';
import { formatDate, formatDateTime, formatTime } from './format-temporal';

const { Charsets, Types } = mysql;

const UNSIGNED_FLAG = 32;
const ZEROFILL_FLAG = 64;
const BINARY_FLAG = 128;
const UNSIGNED_DECIMAL = /^(0|[1-9]\d*)$/;

/** The fields of mysql2's column definition that decoding needs. */
export interface ColumnDefinition {
  name: string;
  /** The database of a table's column. Empty for an expression. */
  schema: string;
  columnType: number;
  columnLength: number;
  characterSet: number;
  flags: number;
  decimals: number;
  /** "json" for MariaDB's JSON, which is otherwise a LONGTEXT. */
  extendedFormat?: string;
}

/** Queries return every value as text. Prepared statements return numbers and times in binary. */
export type Protocol = 'text' | 'binary';

export type CellDecoder = (bytes: Buffer) => CellValue;

const KINDS_BY_TYPE = new Map<number, ResultColumnKind>([
  [Types.TINY, 'number'],
  [Types.SHORT, 'number'],
  [Types.INT24, 'number'],
  [Types.LONG, 'number'],
  [Types.LONGLONG, 'number'],
  [Types.DECIMAL, 'number'],
  [Types.NEWDECIMAL, 'number'],
  [Types.FLOAT, 'number'],
  [Types.DOUBLE, 'number'],
  [Types.BIT, 'number'],
  [Types.YEAR, 'number'],
  [Types.DATE, 'date'],
  [Types.NEWDATE, 'date'],
  [Types.DATETIME, 'datetime'],
  [Types.TIMESTAMP, 'timestamp'],
  [Types.TIME, 'time'],
  [Types.JSON, 'text'],
  [Types.NULL, 'text'],
  [Types.GEOMETRY, 'binary'],
]);

export function getColumnKind(column: ColumnDefinition): ResultColumnKind {
  const isBinary =
    column.characterSet === Charsets.BINARY && column.extendedFormat !== 'json';
  return KINDS_BY_TYPE.get(column.columnType) ?? (isBinary ? 'binary' : 'text');
}

function hasFlag(column: ColumnDefinition, flag: number): boolean {
  // eslint-disable-next-line no-bitwise
  return (column.flags & flag) !== 0;
}

function decodeText(bytes: Buffer): string {
  return bytes.toString();
}

/** Copies the bytes, which otherwise keep a whole network chunk in memory. */
function decodeBytes(bytes: Buffer): Uint8Array {
  return new Uint8Array(bytes);
}

function readBitValue(bytes: Buffer): bigint {
  return BigInt(`0x0${bytes.toString('hex')}`);
}

/**
 * A BIT expression arrives as big-endian bytes or as decimal digits, with the same metadata.
 * A value that could be more than one number, such as 0x35 ("5" or 53) in a BIT(8), is returned as bytes.
 */
function decodeBitExpression(
  bytes: Buffer,
  column: ColumnDefinition,
): CellValue {
  const bitCount = column.columnLength;
  const isInRange = (value: bigint): boolean =>
    value === BigInt.asUintN(bitCount, value);
  const text = decodeText(bytes);
  const bitValue = readBitValue(bytes);
  if (UNSIGNED_DECIMAL.test(text) && isInRange(BigInt(text))) {
    // Only MariaDB sets BINARY_FLAG, and it pads bytes to the column's width.
    const hasValidByteCount =
      !hasFlag(column, BINARY_FLAG) || bytes.length === Math.ceil(bitCount / 8);
    return hasValidByteCount && isInRange(bitValue) ? decodeBytes(bytes) : text;
  }
  // MySQL's IF and CASE convert the bytes from latin1 to UTF-8.
  const mayBeTranscoded =
    text.length < bytes.length && Buffer.from(text).equals(bytes);
  return mayBeTranscoded ? decodeBytes(bytes) : bitValue.toString();
}

function decodeUnsignedInteger(bytes: Buffer): string {
  return String(
    bytes.length === 8
      ? bytes.readBigUInt64LE(0)
      : bytes.readUIntLE(0, bytes.length),
  );
}

function decodeSignedInteger(bytes: Buffer): string {
  return String(
    bytes.length === 8
      ? bytes.readBigInt64LE(0)
      : bytes.readIntLE(0, bytes.length),
  );
}

function createBinaryDecoder(
  column: ColumnDefinition,
): (bytes: Buffer) => string {
  switch (column.columnType) {
    case Types.TINY:
    case Types.SHORT:
    case Types.INT24:
    case Types.LONG:
    case Types.LONGLONG:
    case Types.YEAR:
      return hasFlag(column, UNSIGNED_FLAG)
        ? decodeUnsignedInteger
        : decodeSignedInteger;
    case Types.FLOAT:
      return bytes => formatFloat(bytes.readFloatLE(0), column.decimals);
    case Types.DOUBLE:
      return bytes => formatDouble(bytes.readDoubleLE(0), column.decimals);
    case Types.DATE:
    case Types.NEWDATE:
      return formatDate;
    case Types.DATETIME:
    case Types.TIMESTAMP:
      return bytes => formatDateTime(bytes, column.decimals);
    case Types.TIME:
      return bytes => formatTime(bytes, column.decimals);
    default:
      return decodeText;
  }
}

/**
 * Returns the function that turns a column's bytes into the text that the server prints.
 * mysql2's own conversion passes values through `Number`, which changes how they read.
 */
export function createCellDecoder(
  column: ColumnDefinition,
  protocol: Protocol,
): CellDecoder {
  if (column.columnType === Types.BIT) {
    return column.schema
      ? bytes => readBitValue(bytes).toString()
      : bytes => decodeBitExpression(bytes, column);
  }
  if (getColumnKind(column) === 'binary') {
    return decodeBytes;
  }
  if (protocol === 'text') {
    return decodeText;
  }
  const decodeValue = createBinaryDecoder(column);
  return hasFlag(column, ZEROFILL_FLAG)
    ? bytes => decodeValue(bytes).padStart(column.columnLength, '0')
    : decodeValue;
}
