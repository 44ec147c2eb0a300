/** Formats a SHA-256 digest in hexadecimal as `openssl x509 -fingerprint -sha256` prints it. */
export function formatCertificateFingerprint(digest: string): string {
  return digest.toUpperCase().replace(/..(?=.)/g, '$&:');
}

/** Names a key type as `ssh-keygen -l` does, such as "ED25519" for "ssh-ed25519". */
export function formatKeyAlgorithm(algorithm: string): string {
  return (/ed25519|ecdsa|rsa/.exec(algorithm)?.[0] ?? algorithm).toUpperCase();
}
