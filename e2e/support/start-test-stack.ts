import { createCleanupList, startStack } from '../../dev/stack';
import { findFreePort } from '../../dev/system';

/** Starts Flask, MariaDB, SSH and the preview on free ports. Workers find them in the environment. */
export default async function startTestStack() {
  // A development build of React reports the warnings that the tests check for.
  process.env.NODE_ENV = 'development';
  const { registerCleanup, runCleanups } = createCleanupList();
  const options = {
    ports: {
      api: await findFreePort(),
      database: await findFreePort(),
      preview: await findFreePort(),
      ssh: await findFreePort(),
    },
    flask: {
      serverArguments: ['--temporary'],
      environment: { OPENAI_API_KEY: '' },
    },
    previewMode: 'static',
    isEmpty: false,
  };
  try {
    process.env.TEST_STACK = JSON.stringify(
      await startStack(options, registerCleanup),
    );
  } catch (error) {
    await runCleanups();
    throw error;
  }
  return runCleanups;
}
