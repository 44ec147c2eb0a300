import { cleanPastedText, wrapBase64 } from './pem';
import { PrivateKeyError } from './private-key';

const HEADER = /PuTTY-User-Key-File-(\d+):\s*([a-z\d-]+)/;
const FIELDS =
  /Encryption:\s*(none|aes256-cbc)\s*Comment:[^\S\r\n]?([^\r\n]{0,1000}?)\s*Public-Lines:([^:]+)Private-Lines:([^:]+)Private-MAC:\s*([\da-f]{40})/;

export function isPuttyKey(text: string): boolean {
  return HEADER.test(text);
}

/** `body` is the line count, then base64. The count is what exceeds a multiple of four characters. */
function encodeSection(name: string, body: string): string[] {
  const characters = body.replace(/\s/g, '');
  const lines = wrapBase64(characters.slice(characters.length % 4));
  return [`${name}-Lines: ${lines.length}`, ...lines];
}

/** Restores the line structure of a PuTTY 2 RSA key, the only PuTTY format that ssh2 reads. */
export function normalizePuttyKey(text: string): {
  privateKey: string;
  isEncrypted: boolean;
} {
  const [, version, algorithm] = HEADER.exec(text) ?? [];
  if (version !== '2' || algorithm !== 'ssh-rsa') {
    throw new PrivateKeyError(
      'unsupportedFormat',
      `Unsupported PuTTY key: version=${version} algorithm=${algorithm}`,
    );
  }
  // The MAC covers the comment, which can contain a backslash, so cleaning comes second.
  const [, encryption, comment, publicBody, privateBody, mac] =
    FIELDS.exec(text) ?? FIELDS.exec(cleanPastedText(text)) ?? [];
  if (!publicBody || !privateBody) {
    throw new PrivateKeyError('truncated', 'Incomplete PuTTY key');
  }
  const lines = [
    'PuTTY-User-Key-File-2: ssh-rsa',
    `Encryption: ${encryption}`,
    `Comment: ${comment}`,
    ...encodeSection('Public', publicBody),
    ...encodeSection('Private', privateBody),
    `Private-MAC: ${mac}\n`,
  ];
  return { privateKey: lines.join('\n'), isEncrypted: encryption !== 'none' };
}
