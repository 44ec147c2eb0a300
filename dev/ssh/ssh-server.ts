import { once } from 'node:events';
import net from 'node:net';
import ssh2, {
  type AuthContext,
  type AuthenticationType,
  type Connection,
  type PublicKeyAuthContext,
} from 'ssh2';
import { LOOPBACK_HOST } from '../../src/ssh/transport';
import { listenOnPort } from '../system';

export interface SshServerOptions {
  /** The host's private key, as text. */
  hostKey: string;
  port?: number;
  username: string;
  password?: string;
  /** One line of authorized_keys. */
  authorizedKey?: string;
  /** If set, the server asks for this code after the password or key. */
  oneTimeCode?: string;
}

export interface SshServer {
  port: number;
  /** Stops listening and drops every connection. */
  stop(): Promise<void>;
}

function isAuthorizedKey(
  { key, blob, signature, hashAlgo }: PublicKeyAuthContext,
  authorizedKey = '',
): boolean {
  const expectedKey = ssh2.utils.parseKey(authorizedKey);
  if (
    expectedKey instanceof Error ||
    !expectedKey.getPublicSSH().equals(key.data)
  ) {
    return false;
  }
  return (
    !blob ||
    !signature ||
    expectedKey.verify(blob, signature, hashAlgo) === true
  );
}

function handleAuthentication(
  connection: Connection,
  { username, password, authorizedKey, oneTimeCode }: SshServerOptions,
): void {
  const firstFactorMethods: AuthenticationType[] = ['publickey', 'password'];
  let hasFirstFactor = false;

  function isFirstFactorValid(context: AuthContext): boolean {
    if (context.username !== username) {
      return false;
    }
    return context.method === 'publickey'
      ? isAuthorizedKey(context, authorizedKey)
      : context.method === 'password' && context.password === password;
  }

  connection.on('authentication', context => {
    // An unsigned request only asks whether the key would be accepted.
    const isKeyQuery = context.method === 'publickey' && !context.signature;
    if (hasFirstFactor && context.method === 'keyboard-interactive') {
      context.prompt({ prompt: 'Verification code: ', echo: false }, answers =>
        answers[0] === oneTimeCode
          ? context.accept()
          : context.reject(['keyboard-interactive']),
      );
    } else if (!isFirstFactorValid(context)) {
      context.reject(firstFactorMethods);
    } else if (oneTimeCode === undefined || isKeyQuery) {
      context.accept();
    } else {
      hasFirstFactor = true;
      context.reject(['keyboard-interactive'], true);
    }
  });
}

function handleForwarding(connection: Connection): void {
  connection.on('tcpip', (accept, reject, { destIP, destPort }) => {
    if (destIP !== LOOPBACK_HOST && destIP !== 'localhost') {
      reject();
      return;
    }
    const target = net.connect({
      host: LOOPBACK_HOST,
      port: destPort,
      noDelay: true,
    });
    const destroyTarget = (): net.Socket => target.destroy();
    connection.once('close', destroyTarget);
    target.once('close', () => connection.off('close', destroyTarget));
    target.once('error', reject).once('connect', () => {
      const channel = accept();
      target.off('error', reject).on('error', () => channel.close());
      channel
        .on('error', destroyTarget)
        .on('close', () => target.destroySoon());
      target.pipe(channel).pipe(target);
    });
  });
}

/** Starts an SSH server on 127.0.0.1 that forwards to loopback ports and offers no shell. */
export async function startSshServer(
  options: SshServerOptions,
): Promise<SshServer> {
  const sshServer = new ssh2.Server(
    { hostKeys: [options.hostKey] },
    connection => {
      // Each open channel adds a listener.
      connection.setMaxListeners(0);
      connection.on('error', () => connection.end());
      handleAuthentication(connection, options);
      handleForwarding(connection);
    },
  );
  const sockets = new Set<net.Socket>();
  const listener = net.createServer({ noDelay: true }, socket => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    sshServer.injectSocket(socket);
  });

  return {
    port: await listenOnPort(listener, options.port),
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(listener.close(), 'close');
    },
  };
}
