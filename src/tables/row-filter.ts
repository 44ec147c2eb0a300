import type { Column } from '../database/schema';
import { checkCapacity } from './check-capacity';
import { parseColumnType, type ColumnKind } from './column-type';
import { InvalidValueError } from './invalid-value-error';
import { parseValue } from './parse-value';
import type { RowKey } from './table-row';
import type { Comparison } from './value-conditions';

type FilterOperator =
  | Comparison
  | 'contains'
  | 'startsWith'
  | 'isNull'
  | 'isNotNull';

export interface RowFilter {
  columnName: string;
  operator: FilterOperator;
  /** A result of `parseValue`, or an empty string if `operator` takes no value. */
  text: string;
}

/** A row must meet all of these. */
export interface RowCriteria {
  filters: RowFilter[];
  search: string;
  /** The key that a followed relationship leads to. */
  key?: RowKey;
}

export const NO_CRITERIA: RowCriteria = { filters: [], search: '' };

const EQUALITY_OPERATORS: FilterOperator[] = ['equal', 'notEqual'];
const RANGE_OPERATORS: FilterOperator[] = [
  'less',
  'lessOrEqual',
  'greater',
  'greaterOrEqual',
];
const NULL_OPERATORS: FilterOperator[] = ['isNull', 'isNotNull'];

function listValueOperators(kind: ColumnKind): FilterOperator[] {
  switch (kind) {
    case 'text':
    case 'other':
      return [
        ...EQUALITY_OPERATORS,
        'contains',
        'startsWith',
        ...RANGE_OPERATORS,
      ];
    case 'json':
      return ['contains', ...EQUALITY_OPERATORS];
    case 'set':
      return ['contains'];
    case 'enum':
    case 'binary':
      return EQUALITY_OPERATORS;
    default:
      return [...EQUALITY_OPERATORS, ...RANGE_OPERATORS];
  }
}

export function listOperators(column: Column): FilterOperator[] {
  const operators = listValueOperators(parseColumnType(column.type).kind);
  return column.nullable ? [...operators, ...NULL_OPERATORS] : operators;
}

export function isValueRequired(operator: FilterOperator): boolean {
  return !NULL_OPERATORS.includes(operator);
}

/** Throws `InvalidValueError` if `input` is not a value of the column's type. */
export function parseFilter(
  column: Column,
  operator: FilterOperator,
  input: string,
): RowFilter {
  const filter = { columnName: column.name, operator };
  if (!isValueRequired(operator)) {
    return { ...filter, text: '' };
  }
  if (operator !== 'contains' && operator !== 'startsWith') {
    const type = parseColumnType(column.type);
    const text = parseValue(type, input);
    if (type.kind === 'bit') {
      // The value is bound as UNSIGNED, which would round or wrap any other number.
      checkCapacity(type, text);
    }
    return { ...filter, text };
  }
  if (input === '') {
    throw new InvalidValueError('required');
  }
  return { ...filter, text: input };
}

export function hasCriteria({ filters, search, key }: RowCriteria): boolean {
  return filters.length > 0 || search.trim() !== '' || key !== undefined;
}
