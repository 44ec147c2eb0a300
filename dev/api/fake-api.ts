import { randomUUID } from 'node:crypto';
import type { ApiSchemas } from '../../src/api/types';
import { buildErrorReply, buildReply, type Reply } from './replies';

export interface ApiRequest {
  /** The method and path, such as "POST /ask". */
  route: string;
  token: string | null;
  body: unknown;
}

interface FakeAccount {
  email: string;
  creditBalance: number;
  orders: ApiSchemas['OrderResponse'][];
}

type Answer = Omit<ApiSchemas['AskResponse'], 'creditBalance'>;

const PACKS = [50, 200, 1000].map(creditCount => ({
  id: `credits_${creditCount}`,
  productId: `credits_${creditCount}`,
  creditCount,
}));

/** The API's routes over in-memory accounts. */
export class FakeApi {
  readonly accountByEmail = new Map<string, FakeAccount>();
  readonly emailByToken = new Map<string, string>();
  /** The unused sign-in codes. Delete one to expire it. */
  readonly codeByEmail = new Map<string, string>();
  /** Decides what /ask returns. An answer whose `sql` is null costs nothing. */
  answerQuestion: (request: ApiSchemas['AskRequest']) => Answer = () => ({
    sql: 'SELECT 1',
    explanation: 'Returns a constant.',
  });

  private readonly chargedRequestIds = new Set<string>();
  private sentCodeCount = 0;

  /** Creates the account if it is new, and returns a token for it. */
  createSession(email: string, creditBalance?: number): string {
    const account = this.accountByEmail.get(email) ?? {
      email,
      creditBalance: 0,
      orders: [],
    };
    account.creditBalance = creditBalance ?? account.creditBalance;
    this.accountByEmail.set(email, account);
    const token = randomUUID();
    this.emailByToken.set(token, email);
    return token;
  }

  getAccount(email: string): FakeAccount {
    const account = this.accountByEmail.get(email);
    if (!account) {
      throw new Error(`No account has email=${email}`);
    }
    return account;
  }

  protected routeRequest({ route, token, body }: ApiRequest): Reply {
    switch (route) {
      case 'POST /auth/code':
        return this.sendCode(body as ApiSchemas['SendCodeRequest']);
      case 'POST /auth/verify':
        return this.verifyCode(body as ApiSchemas['VerifyCodeRequest']);
      case 'POST /events':
        return { status: 204 };
    }
    const email = token && this.emailByToken.get(token);
    const account = email && this.accountByEmail.get(email);
    if (!account) {
      return buildErrorReply('unauthorized');
    }
    const { creditBalance } = account;
    switch (route) {
      case 'GET /account':
        return buildReply<'AccountResponse'>({ email, creditBalance });
      case 'DELETE /account':
        this.accountByEmail.delete(email);
        this.emailByToken.delete(token);
        return { status: 204 };
      case 'POST /auth/sign-out':
        this.emailByToken.delete(token);
        return { status: 204 };
      case 'POST /ask':
        return this.askQuestion(account, body as ApiSchemas['AskRequest']);
      case 'GET /orders':
        return buildReply<'OrderListResponse'>({
          creditBalance,
          packs: PACKS,
          orders: account.orders.filter(order => order.status !== 'created'),
        });
      case 'POST /orders':
        return createOrder(account, body as ApiSchemas['CreateOrderRequest']);
      case 'POST /orders/verify':
        return verifyOrder(account, body as ApiSchemas['VerifyOrderRequest']);
      default:
        return buildErrorReply('not_found');
    }
  }

  private sendCode({ email }: ApiSchemas['SendCodeRequest']): Reply {
    this.sentCodeCount += 1;
    this.codeByEmail.set(email, `${this.sentCodeCount}`.padStart(6, '04821'));
    return buildReply<'SendCodeResponse'>({ resendAfterSeconds: 60 });
  }

  private verifyCode({ email, code }: ApiSchemas['VerifyCodeRequest']): Reply {
    const expectedCode = this.codeByEmail.get(email);
    if (code !== expectedCode) {
      return buildErrorReply(expectedCode ? 'code_incorrect' : 'code_expired');
    }
    this.codeByEmail.delete(email);
    const token = this.createSession(email);
    const { creditBalance } = this.getAccount(email);
    return buildReply<'VerifyCodeResponse'>({
      token,
      account: { email, creditBalance },
    });
  }

  /** A retry repeats its `requestId`, and is not charged again. */
  private askQuestion(
    account: FakeAccount,
    request: ApiSchemas['AskRequest'],
  ): Reply {
    const isCharged = this.chargedRequestIds.has(request.requestId);
    if (!isCharged && account.creditBalance <= 0) {
      return buildErrorReply('insufficient_credits');
    }
    const answer = this.answerQuestion(request);
    if (!isCharged && answer.sql !== null) {
      this.chargedRequestIds.add(request.requestId);
      account.creditBalance -= 1;
    }
    return buildReply<'AskResponse'>({
      ...answer,
      creditBalance: account.creditBalance,
    });
  }
}

function createOrder(
  account: FakeAccount,
  request: ApiSchemas['CreateOrderRequest'],
): Reply {
  const pack = PACKS.find(({ id }) => id === request.packId);
  if (!pack) {
    return buildErrorReply('invalid_request');
  }
  const order: ApiSchemas['OrderResponse'] = {
    ...request,
    id: randomUUID(),
    creditCount: pack.creditCount,
    status: 'created',
    createdAt: new Date().toISOString(),
  };
  account.orders.unshift(order);
  return buildReply<'OrderResponse'>(order, 201);
}

function verifyOrder(
  account: FakeAccount,
  { orderId, receipt }: ApiSchemas['VerifyOrderRequest'],
): Reply {
  const order = account.orders.find(({ id }) => id === orderId);
  if (!order) {
    return buildErrorReply('order_not_found');
  }
  if (!receipt.endsWith(`:${order.packId}:${orderId}`)) {
    return buildErrorReply('receipt_invalid');
  }
  if (order.status === 'created') {
    order.status = 'paid';
    account.creditBalance += order.creditCount;
  }
  return buildReply<'VerifyOrderResponse'>({
    order,
    creditBalance: account.creditBalance,
  });
}
