import { refusals } from './ask-refusals';

export const ask = {
  refusals,
  sql: { label: 'SQL', correct: 'Correct' },
} as const;
