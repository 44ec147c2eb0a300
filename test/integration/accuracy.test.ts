import { startModelServer } from '../../dev/model-server';
import { createCleanupList } from '../../dev/stack';
import { containsResult } from '../../scripts/accuracy/compare-results';
import { measureAccuracy } from '../../scripts/accuracy/measure-accuracy';
import questions from '../../scripts/accuracy/questions.json';

const EXPECTED_ROWS = [
  ['a', '1'],
  ['b', '2'],
];
const { registerCleanup, runCleanups } = createCleanupList();

afterAll(runCleanups);

it('accepts extra columns, another column order and another scale', () => {
  const rows = [
    ['7', '2.000', 'b'],
    ['8', '1.000', 'a'],
  ];

  expect(containsResult(rows, EXPECTED_ROWS, false)).toBe(true);
});

it('rejects the same values paired differently', () => {
  const rows = [
    ['a', '2'],
    ['b', '1'],
  ];

  expect(containsResult(rows, EXPECTED_ROWS, false)).toBe(false);
});

it('rejects another row order if the question asks for one', () => {
  expect(
    containsResult([...EXPECTED_ROWS].reverse(), EXPECTED_ROWS, true),
  ).toBe(false);
});

it('rejects a missing row', () => {
  expect(containsResult(EXPECTED_ROWS.slice(1), EXPECTED_ROWS, false)).toBe(
    false,
  );
});

it('scores other rows, invalid SQL and a write as wrong, and the rest as correct', async () => {
  const wrongSql = [
    'SELECT 1',
    'SELECT missing FROM orders',
    'DELETE FROM orders',
  ];
  const modelServer = await startModelServer(async requestBody => {
    const index = questions.findIndex(({ question }) =>
      requestBody.includes(question),
    );
    return wrongSql[index] ?? questions[index].expectedSql;
  });
  registerCleanup(modelServer.stop);

  const scoredAnswers = await measureAccuracy(
    modelServer.environment,
    registerCleanup,
  );

  const wrongAnswers = scoredAnswers.filter(({ isCorrect }) => !isCorrect);
  expect(scoredAnswers).toHaveLength(25);
  expect(wrongAnswers.map(({ answer }) => answer)).toEqual(wrongSql);
}, 180_000);
