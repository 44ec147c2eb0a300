import type { AuthenticationType } from 'ssh2';
import type { Challenge, ChallengeHandler, TunnelOptions } from './tunnel';
import { TunnelError } from './tunnel-error';

/** `allowedMethods` is null before the first attempt. Returns false when no method is left. */
type MethodSelector = (
  allowedMethods: AuthenticationType[] | null,
  isPartialSuccess: boolean | null,
) => AuthenticationType | false;

const PASSWORD_PROMPT = /password/i;
const OTHER_SECRET_PROMPT = /\b(one[- ]?time|t?otp|token|code|new)\b/i;

/** Starts with the saved credential instead of the "none" method, which saves a round trip. */
export function createMethodSelector({
  privateKey,
  password,
}: TunnelOptions): MethodSelector {
  const methods: AuthenticationType[] = [
    ...(privateKey ? (['publickey'] as const) : []),
    ...(password ? (['password'] as const) : []),
    ...(privateKey || password ? [] : (['none'] as const)),
    'keyboard-interactive',
  ];
  const triedMethods = new Set<AuthenticationType>();

  return (allowedMethods, isPartialSuccess) => {
    if (isPartialSuccess) {
      triedMethods.clear();
    }
    const isKeyRejected =
      triedMethods.has('publickey') && allowedMethods?.includes('publickey');
    // Falling back to a password prompt would hide that the key is wrong.
    if (isKeyRejected && !password) {
      return false;
    }
    const nextMethod = methods.find(
      method =>
        !triedMethods.has(method) && (allowedMethods?.includes(method) ?? true),
    );
    if (!nextMethod) {
      return false;
    }
    triedMethods.add(nextMethod);
    return nextMethod;
  };
}

function isPasswordPrompt({
  text,
  isSecret,
}: Challenge['prompts'][number]): boolean {
  return (
    isSecret && PASSWORD_PROMPT.test(text) && !OTHER_SECRET_PROMPT.test(text)
  );
}

/** Answers one password prompt with `password`, and passes every other prompt to `askUser`. */
export function createPasswordResponder(
  password: string | undefined,
  askUser: ChallengeHandler,
): ChallengeHandler {
  let isPasswordSent = false;

  return async challenge => {
    const passwordIndex = challenge.prompts.findIndex(isPasswordPrompt);
    if (!password || passwordIndex === -1) {
      return askUser(challenge);
    }
    if (isPasswordSent) {
      throw new TunnelError(
        'sshAuthenticationFailed',
        'SSH server repeated its password prompt',
      );
    }
    isPasswordSent = true;
    const prompts = challenge.prompts.filter(
      (_prompt, index) => index !== passwordIndex,
    );
    const answers =
      prompts.length > 0 ? await askUser({ ...challenge, prompts }) : [];
    return (
      answers && [
        ...answers.slice(0, passwordIndex),
        password,
        ...answers.slice(passwordIndex),
      ]
    );
  };
}
