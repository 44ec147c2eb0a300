export interface PemBlock {
  /** Such as "RSA PRIVATE KEY". */
  label: string;
  /** The DEK-Info header of an encrypted PKCS#1 or SEC1 key: the cipher, a comma and the IV. */
  encryption?: string;
  /** Null if the BEGIN or END line is missing or the body is not base64. */
  base64: string | null;
}

// Smart punctuation replaces runs of hyphens with dashes.
const BOUNDARY =
  /[-\u2010-\u2015]{1,5} ?(BEGIN|END)\s+([A-Z\d\s]{1,64}?) ?[-\u2010-\u2015]{1,5}/g;
const ENCRYPTION_HEADERS =
  /Proc-Type:\s*4,ENCRYPTED\s*DEK-Info:\s*(AES[\w-]+,[\dA-F]{32}|[\w-]+,[\dA-F]{16})/i;
const BASE64 = /^[A-Za-z\d+/]+={0,2}$/;

/** Undoes what copying adds: invisible characters, and line breaks escaped for JSON or a .env file. */
export function cleanPastedText(text: string): string {
  return text
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/\\[rn]/g, '\n');
}

function parseBody(label: string, body: string): PemBlock {
  const base64 = body.replace(ENCRYPTION_HEADERS, '').replace(/\s/g, '');
  const isValid = BASE64.test(base64) && base64.length % 4 === 0;
  return {
    label,
    encryption: ENCRYPTION_HEADERS.exec(body)?.[1],
    base64: isValid ? base64 : null,
  };
}

/** Finds every PEM block in `text`, whatever its line breaks, indentation and surrounding text. */
export function findPemBlocks(text: string): PemBlock[] {
  const cleanText = cleanPastedText(text);
  const boundaries = [...cleanText.matchAll(BOUNDARY)];
  return boundaries.flatMap((boundary, index) => {
    const [line, keyword, spacedLabel = ''] = boundary;
    const label = spacedLabel.replace(/\s+/g, ' ');
    if (keyword === 'END') {
      const hasBegin = boundaries[index - 1]?.[1] === 'BEGIN';
      return hasBegin ? [] : { label, base64: null };
    }
    const end = boundaries[index + 1];
    if (end?.[1] !== 'END') {
      return { label, base64: null };
    }
    return parseBody(
      label,
      cleanText.slice(boundary.index + line.length, end.index),
    );
  });
}

export function wrapBase64(base64: string): string[] {
  return base64.match(/.{1,64}/g) ?? [];
}

export function encodePem(
  label: string,
  base64: string,
  encryption?: string,
): string {
  return [
    `-----BEGIN ${label}-----`,
    ...(encryption
      ? ['Proc-Type: 4,ENCRYPTED', `DEK-Info: ${encryption}`, '']
      : []),
    ...wrapBase64(base64),
    `-----END ${label}-----\n`,
  ].join('\n');
}

const DER_SEQUENCE_TAG = 0x30;
const DER_LONG_LENGTH_FLAG = 0x80;

/** True if `der` is one ASN.1 sequence of exactly the length that it declares. */
export function isCompleteDer(der: Uint8Array): boolean {
  const [tag, lengthByte = 0] = der;
  const lengthByteCount = Math.max(0, lengthByte - DER_LONG_LENGTH_FLAG);
  const contentLength =
    lengthByteCount === 0
      ? lengthByte
      : der
          .subarray(2, 2 + lengthByteCount)
          .reduce((length, byte) => length * 256 + byte, 0);
  return (
    tag === DER_SEQUENCE_TAG &&
    der.length === 2 + lengthByteCount + contentLength
  );
}
