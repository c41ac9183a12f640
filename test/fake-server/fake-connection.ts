import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { SocketHandlers } from '@/services/api/server-connection';
import type { NetworkState } from '@/services/network';
import type { Services } from '@/services/services';

import type { FakeSocket } from './fake-events';
import { FakeHttpError } from './fake-route';
import { FakeServer } from './fake-server';

/** `timeout` loses the request and fails only when the client's timeout has passed. */
type Fault = 'dropRequest' | 'dropReply' | 'timeout' | FakeHttpError;

const ABNORMAL_CLOSE_CODE = 1006;

/** One phone's link to a fake server. Pass `services` to `renderApp` or `buildServices`. */
export class FakeConnection {
  readonly services: Pick<Services, 'network' | 'server'> = {
    network: createStore<NetworkState>(() => ({ isOnline: true })),
    server: {
      baseUrl: 'https://api.outlap.test',
      httpAdapter: (config) => this.sendRequest(config),
      openSocket: (_path, handlers) => this.openSocket(handlers),
    },
  };

  private readonly faults: { fault: Fault; pathPrefix: string }[] = [];
  private readonly sockets: FakeSocket[] = [];

  constructor(readonly server = new FakeServer()) {}

  setOnline(isOnline: boolean): void {
    this.services.network.setState({ isOnline });
    if (!isOnline) this.dropSockets();
  }

  dropSockets(): void {
    for (const socket of this.sockets.splice(0)) socket.closeWithCode(ABNORMAL_CLOSE_CODE);
  }

  /** Makes the next request whose path starts with `pathPrefix` fail. Faults queue up in order. */
  failNextRequest(fault: Fault, pathPrefix = '/'): void {
    this.faults.push({ fault, pathPrefix });
  }

  private openSocket(handlers: SocketHandlers): FakeSocket {
    const socket = this.server.events.openSocket(handlers);
    this.sockets.push(socket);
    if (!this.services.network.getState().isOnline) this.dropSockets();
    return socket;
  }

  private async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const isOnline = this.services.network.getState().isOnline;
    const fault = isOnline ? this.takeFault(config.url ?? '') : 'dropRequest';
    if (fault === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('Timeout exceeded.', AxiosError.ECONNABORTED, config);
    }
    if (fault === 'dropRequest') throw createNetworkError(config);
    const response =
      fault instanceof FakeHttpError
        ? createErrorResponse(fault, config)
        : this.getResponse(config);
    if (fault === 'dropReply') throw createNetworkError(config);
    if (response.status < 400) return response;
    throw new AxiosError('Request failed.', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  private takeFault(path: string): Fault | undefined {
    const index = this.faults.findIndex(({ pathPrefix }) => path.startsWith(pathPrefix));
    return index === -1 ? undefined : this.faults.splice(index, 1)[0]?.fault;
  }

  private getResponse(config: InternalAxiosRequestConfig): AxiosResponse {
    try {
      const body = this.server.handleRequest({
        method: config.method ?? 'get',
        path: config.url ?? '',
        query: config.params,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
        accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
      });
      return createResponse(body === undefined ? 204 : 200, body, {}, config);
    } catch (error) {
      if (error instanceof FakeHttpError) return createErrorResponse(error, config);
      throw error;
    }
  }
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function createErrorResponse(
  { status, code, message, retryAfterSeconds }: FakeHttpError,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const headers = { 'retry-after': retryAfterSeconds?.toString() };
  const bytes = Uint8Array.from(new TextEncoder().encode(JSON.stringify({ code, message }))).buffer;
  const body = config.responseType === 'arraybuffer' ? bytes : { code, message };
  return createResponse(status, body, headers, config);
}

function createResponse(
  status: number,
  body: unknown,
  headers: AxiosResponse['headers'],
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const data = body instanceof ArrayBuffer ? body : JSON.stringify(body);
  return { status, statusText: '', data, headers, config };
}
