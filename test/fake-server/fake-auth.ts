import { randomInt, randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/services/api/api-types';

import { defineRoute, FakeHttpError, type FakeRoute } from './fake-route';
import type { FakeServer } from './fake-server';

const CODE_LIFETIME_MS = 600_000;
const MAX_CODE_ATTEMPT_COUNT = 5;
const ACCESS_TOKEN_LIFETIME_MS = 900_000;

interface SignInCode {
  code: string;
  expiresAtMs: number;
  attemptCount: number;
}

interface FakeLogin {
  userId: string;
  email: string;
  /** The number of the current refresh token. */
  generation: number;
}

export class FakeAuth {
  private readonly codesByEmail = new Map<string, SignInCode>();
  private readonly userIdsByEmail = new Map<string, string>();
  private readonly loginsById = new Map<string, FakeLogin>();
  private readonly accessTokens = new Map<string, { loginId: string; expiresAtMs: number }>();

  constructor(private readonly server: FakeServer) {}

  readonly routes: FakeRoute[] = [
    defineRoute('post', '/auth/request', ({ body }) => {
      this.codesByEmail.set(normalizeEmail(body.email), {
        code: String(randomInt(1_000_000)).padStart(6, '0'),
        expiresAtMs: this.server.getNowMs() + CODE_LIFETIME_MS,
        attemptCount: 0,
      });
    }),
    defineRoute('post', '/auth/verify', ({ body }) => {
      this.redeemCode(normalizeEmail(body.email), body.code);
      return this.createLogin(normalizeEmail(body.email));
    }),
    defineRoute('post', '/auth/refresh', ({ body }) => this.refreshLogin(body.refreshToken)),
    defineRoute('post', '/auth/sign-out', ({ body }) => {
      this.revokeLogin(parseRefreshToken(body.refreshToken).loginId);
    }),
  ];

  /** Returns the code that was last mailed to `email`. */
  getCode(email: string): string | undefined {
    return this.codesByEmail.get(normalizeEmail(email))?.code;
  }

  /** Signs in without a code, and creates the account the first time. */
  createLogin(email: string): ApiSchemas['AuthTokens'] {
    const login = { userId: this.getUserId(email), email, generation: 0 };
    const loginId = randomUUID();
    this.loginsById.set(loginId, login);
    return this.issueTokens(loginId, login);
  }

  /** Creates the account if it does not exist. */
  getUserId(email: string): string {
    const userId = this.userIdsByEmail.get(email) ?? randomUUID();
    this.userIdsByEmail.set(email, userId);
    return userId;
  }

  /** Returns the id of the token's user, or undefined if the token is not valid. */
  findUserId(accessToken: string | undefined): string | undefined {
    const token = this.accessTokens.get(accessToken ?? '');
    if (!token || token.expiresAtMs <= this.server.getNowMs()) return undefined;
    return this.loginsById.get(token.loginId)?.userId;
  }

  /** Returns the id of the token's user, or answers 401. */
  authorize(accessToken: string | undefined): string {
    const userId = this.findUserId(accessToken);
    if (userId === undefined) throw new FakeHttpError(401, 'unauthorized');
    return userId;
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
    this.server.events.notifySockets();
  }

  revokeAllLogins(): void {
    this.loginsById.clear();
    this.server.events.notifySockets();
  }

  deleteUser(userId: string): void {
    for (const [loginId, login] of this.loginsById) {
      if (login.userId !== userId) continue;
      this.userIdsByEmail.delete(login.email);
      this.revokeLogin(loginId);
    }
  }

  private redeemCode(email: string, code: string): void {
    const stored = this.codesByEmail.get(email);
    if (
      !stored ||
      stored.expiresAtMs <= this.server.getNowMs() ||
      stored.attemptCount >= MAX_CODE_ATTEMPT_COUNT
    ) {
      throw new FakeHttpError(400, 'code_expired');
    }
    stored.attemptCount += 1;
    if (stored.code !== code) throw new FakeHttpError(400, 'code_invalid');
    this.codesByEmail.delete(email);
  }

  private refreshLogin(refreshToken: string): ApiSchemas['AuthTokens'] {
    const { loginId, generation } = parseRefreshToken(refreshToken);
    const login = this.loginsById.get(loginId);
    if (!login || generation < login.generation - 1) {
      this.revokeLogin(loginId);
      throw new FakeHttpError(401, 'unauthorized');
    }
    login.generation = generation + 1;
    return this.issueTokens(loginId, login);
  }

  private revokeLogin(loginId: string): void {
    this.loginsById.delete(loginId);
    this.server.events.notifySockets();
  }

  private issueTokens(loginId: string, login: FakeLogin): ApiSchemas['AuthTokens'] {
    const expiresAtMs = this.server.getNowMs() + ACCESS_TOKEN_LIFETIME_MS;
    const claims = { sub: login.userId, exp: Math.floor(expiresAtMs / 1000) };
    const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
    const accessToken = `header.${payload}.${randomUUID()}`;
    this.accessTokens.set(accessToken, { loginId, expiresAtMs });
    return { accessToken, refreshToken: `${loginId}.${login.generation}`, email: login.email };
  }
}

function normalizeEmail(email: string): string {
  return email.replaceAll(/\s/g, '').toLowerCase();
}

function parseRefreshToken(refreshToken: string): { loginId: string; generation: number } {
  const [loginId = '', generation] = refreshToken.split('.');
  return { loginId, generation: Number(generation) };
}
