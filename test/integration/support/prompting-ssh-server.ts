import { isEqual } from 'es-toolkit';
import net from 'node:net';
import ssh2 from 'ssh2';
import { listenOnPort } from '../../../dev/system';

/** Like PAM, asks every round before it tells whether an answer was wrong. */
async function verifyAnswers(context, rounds) {
  const answers = [];
  for (const round of rounds) {
    const prompts = Object.keys(round).map(prompt => ({ prompt, echo: false }));
    answers.push(
      await new Promise(resolve => context.prompt(prompts, resolve)),
    );
  }
  return isEqual(answers, rounds.map(Object.values));
}

/**
 * Starts an SSH server on 127.0.0.1 whose only login method is keyboard-interactive.
 * Each of `rounds` is one request, as `{prompt: expected answer}`.
 */
export async function startPromptingSshServer({ hostKey, rounds }) {
  const server = new ssh2.Server({ hostKeys: [hostKey] }, connection => {
    connection.on('error', () => connection.end());
    connection.on('authentication', async context => {
      if (
        context.method === 'keyboard-interactive' &&
        (await verifyAnswers(context, rounds))
      ) {
        context.accept();
      } else {
        context.reject(['keyboard-interactive']);
      }
    });
  });
  const listener = net.createServer(socket => server.injectSocket(socket));
  return { port: await listenOnPort(listener) };
}
