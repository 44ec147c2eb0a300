export const grid = {
  null: 'NULL',
  emptyText: '(empty)',
  binary_one: '(binary, {{count}} byte)',
  binary_other: '(binary, {{count}} bytes)',
  characters_one: '{{count, number}} character',
  characters_other: '{{count, number}} characters',
  showMore: 'Show more',
  sortBy: 'Sort by {{column}}',
  sorted: { ascending: 'Ascending', descending: 'Descending' },
  result: 'Result',
  shareFailed: 'Couldn’t share the file',
} as const;
