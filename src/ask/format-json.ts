const MAX_INLINE_LENGTH = 64;

/** Indents JSON but keeps short objects and arrays on one line, so that a column takes one line and not four. */
export function formatJson(value: unknown, indent = ''): string {
  const text = JSON.stringify(value);
  if (typeof value !== 'object' || !value || text.length <= MAX_INLINE_LENGTH) {
    return text;
  }
  const isArray = Array.isArray(value);
  const childIndent = `${indent} `;
  const members = Object.entries(value)
    .filter(([, child]) => child !== undefined)
    .map(([key, child]) => {
      const label = isArray ? '' : `${JSON.stringify(key)}: `;
      return childIndent + label + formatJson(child, childIndent);
    })
    .join(',\n');
  return isArray ? `[\n${members}\n${indent}]` : `{\n${members}\n${indent}}`;
}
