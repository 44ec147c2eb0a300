import { X509Certificate } from 'node:crypto';
import roots from './mysql2/root-certificates.json';
import { normalizeCertificates } from './normalize-certificates';

const [FIRST, SECOND] = roots.certificates
  .slice(0, 2)
  .map(pem => new X509Certificate(pem).toString());
const KEY = FIRST.replaceAll('CERTIFICATE', 'PRIVATE KEY');

it.each([
  ['CRLF and a byte-order mark', `\ufeff${FIRST.replaceAll('\n', '\r\n')}`],
  ['indentation', FIRST.replace(/^/gm, '    ')],
  ['line breaks flattened to spaces', FIRST.replaceAll('\n', ' ')],
  ['escaped line breaks', JSON.stringify({ ca: FIRST })],
  ['smart dashes', FIRST.replaceAll('--', '—')],
  ['a description above it', `subject=CN = Root\n-------------\n${FIRST}`],
  ['a duplicate', FIRST + FIRST],
  ['a private key beside it', KEY + FIRST],
])('reads a certificate with %s', (_name, text) => {
  expect(normalizeCertificates(text)).toBe(FIRST);
});

it('keeps every certificate of a bundle that has no line breaks', () => {
  const bundle = FIRST + SECOND;

  expect(normalizeCertificates(bundle.replaceAll('\n', ''))).toBe(bundle);
});

it.each([
  ['truncated', 'a missing start', FIRST.slice(100)],
  ['truncated', 'a missing start in a bundle', FIRST.slice(100) + SECOND],
  ['truncated', 'a missing line', FIRST.replace(/\n.{64}/, '')],
  ['truncated', 'a missing end', FIRST + SECOND.slice(0, -100)],
  ['privateKey', 'a private key', KEY],
  ['notACertificate', 'a file name', 'ca.pem'],
  ['notACertificate', 'empty text', ''],
])('gives %s for %s', (code, _name, text) => {
  expect(() => normalizeCertificates(text)).toThrow(
    expect.objectContaining({ code }),
  );
});
