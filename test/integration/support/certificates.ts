import { execFileSync } from 'node:child_process';
import { randomUUID, X509Certificate } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { findExecutable } from '../../../dev/system';
import { createTemporaryDirectory } from './temporary-directory';

function createCertificate({ extensions, issuer, validDayCount }) {
  const directory = createTemporaryDirectory();
  const runOpenSsl = (command, ...args) =>
    execFileSync(
      findExecutable(['openssl'], 'OpenSSL'),
      [...command.split(' '), ...args],
      { cwd: directory, stdio: 'pipe' },
    );
  const signer = issuer
    ? ['-CA', issuer.path, '-CAkey', issuer.keyPath, '-CAcreateserial']
    : ['-signkey', 'key.pem'];

  writeFileSync(path.join(directory, 'extensions'), extensions);
  runOpenSsl(
    `req -new -newkey rsa:2048 -nodes -keyout key.pem -out request.pem -subj /CN=${randomUUID()}`,
  );
  runOpenSsl(
    `x509 -req -sha256 -in request.pem -extfile extensions -days ${validDayCount} -out certificate.pem`,
    ...signer,
  );

  const certificatePath = path.join(directory, 'certificate.pem');
  const pem = readFileSync(certificatePath, 'utf8');
  return {
    path: certificatePath,
    keyPath: path.join(directory, 'key.pem'),
    pem,
    fingerprint: new X509Certificate(pem).fingerprint256
      .replaceAll(':', '')
      .toLowerCase(),
  };
}

export function createCertificateAuthority() {
  return createCertificate({
    extensions: 'basicConstraints=critical,CA:TRUE',
    validDayCount: 2,
  });
}

/** Without `issuer` the certificate is self-signed. A negative `validDayCount` makes it expired. */
export function createServerCertificate({
  issuer = undefined,
  names = ['DNS:localhost', 'IP:127.0.0.1'],
  validDayCount = 1,
} = {}) {
  const certificate = createCertificate({
    extensions: `subjectAltName=${names.join(',')}`,
    issuer,
    validDayCount,
  });
  return {
    ...certificate,
    /** For `startDatabaseServer`. */
    serverArguments: [
      `--ssl-cert=${certificate.path}`,
      `--ssl-key=${certificate.keyPath}`,
    ],
  };
}
