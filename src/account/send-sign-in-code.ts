import { requestApi } from '../api/request-api';
import type { Services } from '../services';

export interface SentCode {
  email: string;
  /** When the server will accept a request for another code, in epoch milliseconds. */
  resendTime: number;
}

export function buildSentCode(
  email: string,
  resendAfterSeconds: number,
): SentCode {
  return { email, resendTime: Date.now() + resendAfterSeconds * 1000 };
}

export async function sendSignInCode(
  services: Services,
  email: string,
): Promise<SentCode> {
  const { resendAfterSeconds } = await requestApi(services, client =>
    client.POST('/auth/code', { body: { email } }),
  );
  return buildSentCode(email, resendAfterSeconds);
}
