import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient, SendRequest } from '@/services/api/api-client';
import { ApiError } from '@/services/api/api-error';
import type { ApiSchemas } from '@/services/api/api-types';
import type { PersistedStore } from '@/services/persisted-store';
import type { Services } from '@/services/services';

import { decodeAccessToken, Login, type Tokens, tokensSchema } from './login';
import { createOwnerStore, type JournalOwner } from './owner-store';

/** `expired` means that the rider did not sign out, but has to sign in again. */
export type AccountStatus = 'signedOut' | 'signedIn' | 'expired';

interface AccountState {
  status: AccountStatus;
}

type AccountServices = Pick<Services, 'crashReporter' | 'storage' | 'tokenStorage'>;

/** Who is signed in, and the requests that are made in their name. */
export class AccountStore {
  readonly state: StoreApi<AccountState>;
  readonly owner: PersistedStore<JournalOwner>;

  private login: Login | null = null;

  constructor(
    private readonly services: AccountServices,
    private readonly api: ApiClient,
  ) {
    this.state = createStore<AccountState>(() => ({ status: 'signedOut' }));
    this.owner = createOwnerStore(services.storage);
  }

  async load(): Promise<void> {
    await this.owner.load();
    const { userId, isSignedIn } = this.owner.state.getState();
    // The iOS keychain outlives an uninstall, so tokens alone do not sign anyone in.
    if (!isSignedIn) return;
    const tokens = await this.readTokens(userId);
    if (tokens) this.openLogin(tokens);
    else this.state.setState({ status: 'expired' });
  }

  /** Sends the bearer token, and refreshes it once after a 401. */
  readonly request: SendRequest = async (method, path, options) =>
    this.getLogin().request(method, path, options);

  /** Throws an `unauthorized` ApiError unless the rider is signed in. */
  getLogin(): Login {
    if (!this.login) throw new ApiError('unauthorized');
    return this.login;
  }

  /** Makes the account the journal's owner. The journal must not belong to another account. */
  async signIn({ accessToken, refreshToken, email }: ApiSchemas['AuthTokens']): Promise<void> {
    const { userId } = decodeAccessToken(accessToken);
    await this.services.tokenStorage.write(JSON.stringify({ accessToken, refreshToken }));
    await this.owner.update({ userId, email, isSignedIn: true, isLoginRefused: false });
    this.openLogin({ accessToken, refreshToken });
  }

  /** Needs no connection, and leaves the journal as it is. */
  async signOut(): Promise<void> {
    const refreshToken = this.closeLogin('signedOut');
    if (refreshToken !== undefined) this.revokeLogin(refreshToken);
    await Promise.all([
      this.owner.update({ isSignedIn: false }),
      this.services.tokenStorage.remove(),
    ]);
  }

  /** Tells the server if it can be reached. Otherwise the login expires there, unused. */
  revokeLogin(refreshToken: string): void {
    this.api.request('post', '/auth/sign-out', { body: { refreshToken } }).catch(() => null);
  }

  private openLogin(tokens: Tokens): void {
    this.login?.close();
    this.login = new Login(tokens, {
      api: this.api,
      tokenStorage: this.services.tokenStorage,
      onRefused: () => this.expireLogin(),
    });
    this.state.setState({ status: 'signedIn' });
  }

  private closeLogin(status: AccountStatus): string | undefined {
    const refreshToken = this.login?.close();
    this.login = null;
    this.state.setState({ status });
    return refreshToken;
  }

  private expireLogin(): void {
    this.closeLogin('expired');
    const { crashReporter, tokenStorage } = this.services;
    Promise.all([this.owner.update({ isLoginRefused: true }), tokenStorage.remove()]).catch(
      (error: unknown) => crashReporter.reportError('login.expire', error),
    );
  }

  /** An unreadable keychain must not keep the rider from the journal, so it counts as empty. */
  private async readTokens(userId: string | null): Promise<Tokens | null> {
    try {
      const text = await this.services.tokenStorage.read();
      if (text === null) return null;
      const tokens = tokensSchema.parse(JSON.parse(text));
      return decodeAccessToken(tokens.accessToken).userId === userId ? tokens : null;
    } catch (error) {
      this.services.crashReporter.reportError('tokens.read', error);
      return null;
    }
  }
}
