import { fork } from 'node:child_process';
import { once } from 'node:events';
import { stopProcess } from '../../../dev/system';
import { startFaultProxy } from '../support/fault-proxy';
import { generateSshKey } from '../support/ssh-keys';
import { waitUntil } from '../support/wait-until';
import {
  captureError,
  connectTunnel,
  installFakeTimeouts,
  stopAfterTest,
  tunnel,
} from './harness';

const CODE = '123456';
const hostKey = generateSshKey();
const userKey = generateSshKey();
const serverProcesses = [];
let passwordServer;
let codeServer;

/** Runs ssh2's server in its own process, where it has Node's modules in every Jest project. */
async function startServerProcess(options) {
  const child = fork(`${__dirname}/../support/ssh-server-process.ts`, {
    execArgv: ['--import', 'tsx'],
  });
  serverProcesses.push(child);
  child.send({
    hostKey: hostKey.privateKey,
    username: 'deploy',
    password: 'pässword',
    authorizedKey: userKey.publicKey,
    ...options,
  });
  const [port] = await once(child, 'message');
  return { port };
}

function connectTo({ port }, options, handlers) {
  return connectTunnel(
    {
      host: '127.0.0.1',
      port,
      username: 'deploy',
      hostKey,
      connectTimeoutMs: 50_000,
      ...options,
    },
    handlers,
  );
}

/** Starts a login through a proxy and resolves once the prompt is open. */
async function openPrompt() {
  const proxy = await stopAfterTest(startFaultProxy(codeServer.port));
  const prompt = { proxy, tunnelId: 'prompt', events: [] };
  prompt.answerChallenge = jest.fn(
    () =>
      new Promise(resolve => {
        prompt.submitAnswers = resolve;
      }),
  );
  prompt.error = captureError(
    connectTo(proxy, { privateKey: userKey.privateKey }, prompt),
  );
  await waitUntil(() => expect(prompt.answerChallenge).toHaveBeenCalled());
  return prompt;
}

beforeAll(async () => {
  [passwordServer, codeServer] = await Promise.all([
    startServerProcess(),
    startServerProcess({ oneTimeCode: CODE }),
  ]);
});

afterAll(() => Promise.all(serverProcesses.map(child => stopProcess(child))));

it('logs in with a password', async () => {
  const { events } = await connectTo(passwordServer, { password: 'pässword' });

  expect(events).toContainEqual({ type: 'authenticated' });
});

it('rejects a wrong password', async () => {
  await expect(
    connectTo(passwordServer, { password: 'wrong' }),
  ).rejects.toMatchObject({ code: 'sshAuthenticationFailed' });
});

describe('a server that prompts for the password', () => {
  const password = 'pässword';
  const passwordPrompt = { 'Password: ': password };
  const codePrompt = { 'One-time password: ': CODE };
  let server;

  beforeAll(async () => {
    // OpenSSH ends a PAM login with a request that has no prompts.
    server = await startServerProcess({ rounds: [passwordPrompt, {}] });
  });

  it('gets the saved password without a question to the user', async () => {
    const answerChallenge = jest.fn();

    await connectTo(server, { password }, { answerChallenge });

    expect(answerChallenge).not.toHaveBeenCalled();
  });

  it('rejects a wrong saved password', async () => {
    await expect(
      connectTo(server, { password: 'wrong' }),
    ).rejects.toMatchObject({ code: 'sshAuthenticationFailed' });
  });

  it("gets the user's answer if no password is saved", async () => {
    const answerChallenge = async () => [password];

    const { events } = await connectTo(
      server,
      { privateKey: userKey.privateKey },
      { answerChallenge },
    );

    expect(events).toContainEqual({ type: 'authenticated' });
  });

  it.each([
    ['the next request', [passwordPrompt, codePrompt]],
    ['the same request', [{ ...codePrompt, ...passwordPrompt }]],
  ])('leaves only a code in %s to the user', async (_name, rounds) => {
    const answerChallenge = jest.fn(async () => [CODE]);

    await connectTo(
      await startServerProcess({ rounds }),
      { password },
      { answerChallenge },
    );

    expect(answerChallenge.mock.calls).toMatchObject([
      [{ prompts: [{ text: 'One-time password: ' }] }],
    ]);
  });
});

it.each([
  ['key', { privateKey: userKey.privateKey }],
  ['password', { password: 'pässword' }],
])('asks for a one-time code after a %s', async (_name, credential) => {
  const answerChallenge = jest.fn(async () => [CODE]);

  await connectTo(codeServer, credential, { answerChallenge });

  expect(answerChallenge.mock.calls).toEqual([
    [
      {
        instructions: '',
        prompts: [{ text: 'Verification code: ', isSecret: true }],
      },
    ],
  ]);
});

it.each([
  ['sshAuthenticationFailed', ['000000']],
  ['sshCancelled', null],
])('gives %s for the answers %j', async (code, answers) => {
  const prompt = await openPrompt();

  prompt.submitAnswers(answers);

  expect(await prompt.error).toMatchObject({ code });
  await waitUntil(() => expect(prompt.proxy.getOpenConnectionCount()).toBe(0));
});

it('does not count time in a prompt towards the timeout', async () => {
  installFakeTimeouts();
  const prompt = await openPrompt();

  jest.advanceTimersByTime(600_000);
  prompt.submitAnswers([CODE]);

  expect(await prompt.error).toBeNull();
  expect(prompt.proxy.getConnectionCount()).toBe(1);
});

it('does not send a code again after the link drops', async () => {
  const prompt = await openPrompt();
  const sentLength = prompt.proxy.getClientText().length;
  prompt.proxy.stall();
  prompt.submitAnswers([CODE]);
  await waitUntil(() =>
    expect(prompt.proxy.getClientText().length).toBeGreaterThan(sentLength),
  );

  prompt.proxy.dropConnections();

  expect(await prompt.error).toMatchObject({ code: 'sshConnectionLost' });
  expect(prompt.proxy.getConnectionCount()).toBe(1);
});

describe('when the handshake ends during the prompt', () => {
  let prompt;

  beforeEach(async () => {
    prompt = await openPrompt();
    // The client closes on a corrupt packet, which shows that it has noticed.
    prompt.proxy.sendToClients('x'.repeat(64));
    await waitUntil(() =>
      expect(prompt.proxy.getOpenConnectionCount()).toBe(0),
    );
  });

  it('dials again on submit, without a second prompt', async () => {
    expect(prompt.proxy.getConnectionCount()).toBe(1);

    prompt.submitAnswers([CODE]);

    expect(await prompt.error).toBeNull();
    expect(prompt.proxy.getConnectionCount()).toBe(2);
    expect(prompt.answerChallenge).toHaveBeenCalledTimes(1);
  });

  it('reports each step once', async () => {
    prompt.submitAnswers([CODE]);
    await prompt.error;

    expect(prompt.events.map(event => event.type)).toEqual([
      'reached',
      'hostKeyVerified',
      'authenticated',
    ]);
  });

  it('does not dial again if the user cancels', async () => {
    prompt.submitAnswers(null);

    expect(await prompt.error).toMatchObject({ code: 'sshCancelled' });
    expect(prompt.proxy.getConnectionCount()).toBe(1);
  });

  it('stops waiting on close', async () => {
    await tunnel.close(prompt.tunnelId);

    expect(await prompt.error).toMatchObject({ code: 'sshCancelled' });
  });
});
