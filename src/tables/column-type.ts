import { memoize } from 'es-toolkit';

const KIND_PATTERNS = [
  ['integer', /^(tiny|small|medium|big)?int$/],
  ['decimal', /^decimal$/],
  ['float', /^float$/],
  ['double', /^double$/],
  ['bit', /^bit$/],
  ['year', /^year$/],
  ['date', /^date$/],
  ['datetime', /^datetime$/],
  ['timestamp', /^timestamp$/],
  ['time', /^time$/],
  ['enum', /^enum$/],
  ['set', /^set$/],
  ['json', /^json$/],
  ['text', /(char|text)$/],
  ['binary', /binary|blob|geom|point|linestring|polygon|vector/],
] as const;

/** `other` covers types that are read and written as text, such as MariaDB's UUID and INET6. */
export type ColumnKind = (typeof KIND_PATTERNS)[number][0] | 'other';

export interface ColumnType {
  /** The type without its arguments and attributes, such as "decimal". */
  name: string;
  kind: ColumnKind;
  /** The first argument: a length, a precision or a count of fractional-second digits. */
  size: number | null;
  scale: number | null;
  isUnsigned: boolean;
  /** The members of an ENUM or SET. */
  members: string[];
}

const NUMERIC_KINDS: ColumnKind[] = [
  'integer',
  'decimal',
  'float',
  'double',
  'bit',
  'year',
];
const TEXTUAL_KINDS: ColumnKind[] = ['text', 'json', 'enum', 'set', 'other'];
const MEMBER_ESCAPES: Record<string, string> = {
  '\\n': '\n',
  '\\r': '\r',
  '\\0': '\0',
};

function parseMembers(declaration: string): string[] {
  const literals = declaration.match(/'(?:[^'\\]|''|\\.)*'/g) ?? [];
  return literals.map(literal =>
    literal
      .slice(1, -1)
      .replace(/''|\\./g, escape => MEMBER_ESCAPES[escape] ?? escape.charAt(1)),
  );
}

/** Parses a declaration such as "decimal(10,2) unsigned". */
export const parseColumnType = memoize((declaration: string): ColumnType => {
  const [, name = '', size, scale] =
    /^(\w+)(?:\((\d+)(?:,(\d+))?\))?/.exec(declaration) ?? [];
  const kind =
    KIND_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other';
  return {
    name,
    kind,
    size: size === undefined ? null : Number(size),
    scale: scale === undefined ? null : Number(scale),
    isUnsigned: kind === 'bit' || / unsigned( zerofill)?$/.test(declaration),
    members: parseMembers(declaration),
  };
});

export function isNumericType(declaration: string): boolean {
  return NUMERIC_KINDS.includes(parseColumnType(declaration).kind);
}

export function isTextualType(declaration: string): boolean {
  return TEXTUAL_KINDS.includes(parseColumnType(declaration).kind);
}

export function isBooleanType(declaration: string): boolean {
  return /^(tinyint|bit)\(1\)/.test(declaration);
}
