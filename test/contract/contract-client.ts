import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient } from '@/services/api/api-client';
import type { ApiSchemas } from '@/services/api/api-types';
import type { ServerConnection } from '@/services/api/server-connection';

export type ContractCases = Record<string, (client: ContractClient) => Promise<void>>;

/** Calls the fake or the real server, for a rider whose address has no account yet. */
export class ContractClient {
  readonly email = `rider-${randomUUID()}@example.com`;
  readonly request: ApiClient['request'];

  constructor(
    readonly connection: ServerConnection,
    private readonly getCode: (email: string) => Promise<string>,
  ) {
    this.request = createApiClient(connection).request;
  }

  async requestCode(email = this.email): Promise<string> {
    await this.request('post', '/auth/request', { body: { email } });
    return this.getCode(email);
  }

  verifyCode(code: string, email = this.email): Promise<ApiSchemas['AuthTokens']> {
    return this.request('post', '/auth/verify', { body: { email, code } });
  }

  async signIn(email = this.email): Promise<ApiSchemas['AuthTokens']> {
    return this.verifyCode(await this.requestCode(email), email);
  }

  refresh({ refreshToken }: ApiSchemas['AuthTokens']): Promise<ApiSchemas['AuthTokens']> {
    return this.request('post', '/auth/refresh', { body: { refreshToken } });
  }

  sync(
    { accessToken }: Pick<ApiSchemas['AuthTokens'], 'accessToken'>,
    records: ApiSchemas['PushedRecords'] = {},
    cursor = 0,
  ): Promise<ApiSchemas['SyncResponse']> {
    return this.request('post', '/sync', { accessToken, body: { cursor, records } });
  }
}
