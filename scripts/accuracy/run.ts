import { createCleanupList } from '../../dev/stack';
import { PrerequisiteError } from '../../dev/system';
import { measureAccuracy } from './measure-accuracy';

const { registerCleanup, runCleanups } = createCleanupList();

async function main(): Promise<void> {
  const { OPENAI_API_KEY } = process.env;
  if (!OPENAI_API_KEY) {
    throw new PrerequisiteError(
      'Set OPENAI_API_KEY: accuracy is measured against the real model.',
    );
  }
  const scoredAnswers = await measureAccuracy(
    { OPENAI_API_KEY },
    registerCleanup,
  );
  for (const { question, answer, isCorrect } of scoredAnswers) {
    console.log(
      isCorrect ? `correct  ${question}` : `wrong    ${question}\n${answer}\n`,
    );
  }
  const correctCount = scoredAnswers.filter(
    ({ isCorrect }) => isCorrect,
  ).length;
  console.log(`\n${correctCount} of ${scoredAnswers.length} correct`);
}

main()
  .catch(error => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exitCode = 1;
  })
  .finally(runCleanups);
