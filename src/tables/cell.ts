import { bytesToHex } from '@noble/hashes/utils.js';
import type { CellValue } from '../database/query';

export const MAX_CELL_CHARACTER_COUNT = 1000;

/** What a page holds of a large value that stayed on the server. */
type PartialValue =
  | { type: 'text'; byteCount: number; prefix: string }
  | { type: 'binary'; byteCount: number };

export type Cell = CellValue | PartialValue;

export function isPartialValue(cell: Cell): cell is PartialValue {
  return typeof cell === 'object' && cell !== null && 'type' in cell;
}

/** Keeps the first `maxCharacterCount` code points, which is how the database counts characters. */
export function truncateText(text: string, maxCharacterCount: number): string {
  return text.length <= maxCharacterCount
    ? text
    : Array.from(text.slice(0, maxCharacterCount * 2))
        .slice(0, maxCharacterCount)
        .join('');
}

/** Returns text unchanged and bytes as a hexadecimal literal. */
export function convertToText(value: string | Uint8Array): string {
  return typeof value === 'string'
    ? value
    : `0x${bytesToHex(value).toUpperCase()}`;
}

/** True for text that a grid cuts off at `MAX_CELL_CHARACTER_COUNT`. */
export function isLongText(cell: Cell): boolean {
  return typeof cell === 'string'
    ? truncateText(cell, MAX_CELL_CHARACTER_COUNT).length < cell.length
    : isPartialValue(cell) && cell.type === 'text';
}

/** Counts code points without allocating an array of them. */
export function countCharacters(text: string): number {
  return text.replace(/[\uDC00-\uDFFF]/g, '').length;
}
