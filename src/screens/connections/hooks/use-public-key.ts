import { skipToken, useQuery } from '@tanstack/react-query';
import type { Connection } from '../../../connections/connection';
import type { ImportedPrivateKey } from '../../../ssh/private-key';
import { useServices } from '../../../stores/services-context';

/** Derives the public half of a stored key, which needs no slow decryption. */
export function usePublicKey({
  privateKey,
  passphrase,
}: Connection['ssh']):
  | Pick<ImportedPrivateKey, 'publicKey' | 'fingerprint'>
  | undefined {
  const { importPrivateKey } = useServices();
  return useQuery({
    queryKey: ['public-key', privateKey],
    queryFn: privateKey
      ? () => importPrivateKey(privateKey, passphrase)
      : skipToken,
    staleTime: Infinity,
  }).data;
}
