import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';

import type { ApiClient, SendRequest } from '@/services/api/api-client';
import { ApiError, isApiError } from '@/services/api/api-error';
import type { SecureStorage } from '@/services/secure-storage';
import { MS_PER_SECOND } from '@/utils/time-units';

/** An access token is renewed this long before it expires, so that a request does not outlast it. */
const EXPIRY_MARGIN_MS = 30_000;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

const claimsSchema = z.object({ sub: z.string(), exp: z.number() });

export function decodeAccessToken(accessToken: string): { userId: string; renewAtMs: number } {
  const { sub, exp } = claimsSchema.parse(jwtDecode(accessToken));
  return { userId: sub, renewAtMs: exp * MS_PER_SECOND - EXPIRY_MARGIN_MS };
}

interface LoginOptions {
  api: ApiClient;
  tokenStorage: SecureStorage;
  /** Is called when the server no longer accepts the login. */
  onRefused: () => void;
}

/** One sign-in's tokens. Once it is closed, no reply to its requests reaches the caller. */
export class Login {
  private readonly abortController = new AbortController();
  private renewAtMs: number;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private tokens: Tokens,
    private readonly options: LoginOptions,
  ) {
    this.renewAtMs = decodeAccessToken(tokens.accessToken).renewAtMs;
  }

  readonly request: SendRequest = async (method, path, options) => {
    const accessToken = await this.getAccessToken();
    try {
      return await this.send(method, path, { ...options, accessToken });
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
    }
    const newToken = await this.replaceAccessToken(accessToken);
    return this.detectRefusal(this.send(method, path, { ...options, accessToken: newToken }));
  };

  getAccessToken(): Promise<string> {
    const { accessToken } = this.tokens;
    return Date.now() < this.renewAtMs
      ? Promise.resolve(accessToken)
      : this.replaceAccessToken(accessToken);
  }

  /** Returns a newer token than `refusedToken`. Concurrent callers share one refresh. */
  replaceAccessToken(refusedToken: string): Promise<string> {
    if (refusedToken !== this.tokens.accessToken) return Promise.resolve(this.tokens.accessToken);
    this.pendingRefresh ??= this.refreshTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Cancels the requests in flight, and returns the refresh token, with which to revoke it. */
  close(): string {
    this.abortController.abort();
    return this.tokens.refreshToken;
  }

  private async refreshTokens(): Promise<string> {
    const { accessToken, refreshToken } = await this.detectRefusal(
      this.send('post', '/auth/refresh', { body: { refreshToken: this.tokens.refreshToken } }),
    );
    // Until this write succeeds the previous refresh token stays in use, which the server allows.
    await this.options.tokenStorage.write(JSON.stringify({ accessToken, refreshToken }));
    this.tokens = { accessToken, refreshToken };
    const { renewAtMs } = decodeAccessToken(accessToken);
    // A new token that looks expired means that the phone's clock is ahead, so only a 401 can tell.
    this.renewAtMs = renewAtMs > Date.now() ? renewAtMs : Number.POSITIVE_INFINITY;
    return accessToken;
  }

  private readonly send: SendRequest = async (method, path, options) => {
    const { signal } = this.abortController;
    try {
      return await this.options.api.request(method, path, { ...options, signal });
    } catch (error) {
      throw signal.aborted ? new ApiError('unauthorized') : error;
    }
  };

  private async detectRefusal<Body>(request: Promise<Body>): Promise<Body> {
    try {
      return await request;
    } catch (error) {
      const isRefused = isApiError(error, 'unauthorized') && !this.abortController.signal.aborted;
      if (isRefused) this.options.onRefused();
      throw error;
    }
  }
}
