import fc from 'fast-check';
import { formatJson } from './format-json';

it('changes only the white space of JSON', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      expect(JSON.stringify(JSON.parse(formatJson(value)))).toBe(
        JSON.stringify(value),
      );
    }),
    { seed: 1 },
  );
});

it('keeps short members on one line and omits undefined ones', () => {
  const question = 'q'.repeat(70);

  expect(formatJson({ question, repair: undefined, key: ['id'] })).toBe(
    `{\n "question": "${question}",\n "key": ["id"]\n}`,
  );
});
