import { isEqual } from 'es-toolkit';
import { SshConnection } from './ssh-connection';
import type { Transport } from './transport';
import type {
  Address,
  Challenge,
  ChallengeHandler,
  TunnelEvent,
  TunnelOptions,
} from './tunnel';
import { TunnelError } from './tunnel-error';

interface Prompt {
  challenge: Challenge;
  answers: Promise<string[] | null>;
}

/**
 * A login that can span several connections. Switching to an authenticator app can end
 * the handshake; the prompt then stays open, and its answers go to a new connection.
 */
export class SshSession {
  private connection: SshConnection;
  /** The prompt whose answers no connection has received. */
  private unsentPrompt: Prompt | null = null;
  private isClosed = false;
  private onClose?: () => void;

  constructor(
    private readonly transport: Transport,
    private readonly options: TunnelOptions,
    private readonly onEvent: (event: TunnelEvent) => void,
  ) {
    this.connection = new SshConnection(transport, options, onEvent);
  }

  async connect(answerChallenge: ChallengeHandler): Promise<void> {
    for (;;) {
      this.unsentPrompt = await this.dialServer(answerChallenge);
      if (!this.unsentPrompt) {
        return;
      }
      await this.waitForAnswers(this.unsentPrompt);
      this.connection = new SshConnection(
        this.transport,
        this.options,
        // The first connection already reported the steps before authentication.
        event => {
          if (event.type === 'authenticated' || event.type === 'lost') {
            this.onEvent(event);
          }
        },
      );
    }
  }

  openLocalPort(target: Address): Promise<number> {
    return this.connection.openLocalPort(target);
  }

  close(): void {
    this.isClosed = true;
    this.connection.close();
    this.onClose?.();
  }

  /** Resolves to null once logged in, or to the open prompt if the connection ended during it. */
  private async dialServer(
    answerChallenge: ChallengeHandler,
  ): Promise<Prompt | null> {
    let openPrompt: Prompt | null = null;
    try {
      await this.connection.open(challenge => {
        const answers =
          this.takeUnsentAnswers(challenge) ?? answerChallenge(challenge);
        openPrompt = { challenge, answers };
        return answers.finally(() => {
          openPrompt = null;
        });
      });
      return null;
    } catch (error) {
      if (!openPrompt || this.isClosed) {
        throw error;
      }
      return openPrompt;
    }
  }

  private takeUnsentAnswers(challenge: Challenge): Prompt['answers'] | null {
    const prompt = this.unsentPrompt;
    if (!prompt || !isEqual(prompt.challenge.prompts, challenge.prompts)) {
      return null;
    }
    this.unsentPrompt = null;
    return prompt.answers;
  }

  private async waitForAnswers(prompt: Prompt): Promise<void> {
    const closed = new Promise<null>(resolve => {
      this.onClose = () => resolve(null);
    });
    const answers = await Promise.race([prompt.answers, closed]);
    if (!answers || this.isClosed) {
      throw new TunnelError('sshCancelled', 'SSH challenge was cancelled');
    }
  }
}
