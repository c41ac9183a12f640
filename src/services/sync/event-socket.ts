import { z } from 'zod';

import type { Login } from '@/services/account/login';
import type { ServerConnection, Socket } from '@/services/api/server-connection';
import { parseJson } from '@/utils/parse-json';

import { getBackoffDelayMs } from './backoff';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

const changeEventSchema = z.object({ type: z.literal('changed'), cursor: z.number() });

/**
 * Calls `onChange` with the account's cursor whenever the server announces it, and reconnects with
 * backoff. Returns a function that closes the socket and stops reconnecting.
 */
export function openEventSocket(
  server: ServerConnection,
  login: Login,
  onChange: (cursor: number) => void,
): () => void {
  let isStopped = false;
  let failureCount = 0;
  let socket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(refusedToken?: string): void {
    const tokenRequest =
      refusedToken === undefined ? login.getAccessToken() : login.replaceAccessToken(refusedToken);
    tokenRequest.then(openSocket).catch(() => scheduleReconnect(refusedToken));
  }

  function openSocket(accessToken: string): void {
    if (isStopped) return;
    socket = server.openSocket('/events', {
      // The token goes in a message, because proxies log URLs.
      onOpen: () => socket?.send(JSON.stringify({ accessToken })),
      onMessage(text) {
        const event = changeEventSchema.safeParse(parseJson(text)).data;
        if (!event || isStopped) return;
        failureCount = 0;
        onChange(event.cursor);
      },
      onClose: (code) =>
        scheduleReconnect(code === TOKEN_REFUSED_CLOSE_CODE ? accessToken : undefined),
    });
  }

  function scheduleReconnect(refusedToken: string | undefined): void {
    if (isStopped) return;
    failureCount += 1;
    reconnectTimer = setTimeout(() => connect(refusedToken), getBackoffDelayMs(failureCount));
  }

  connect();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
