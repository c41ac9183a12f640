import type { Socket, SocketHandlers } from '@/services/api/server-connection';

import type { FakeServer } from './fake-server';

const NORMAL_CLOSE_CODE = 1000;
const TOKEN_REFUSED_CLOSE_CODE = 4401;

export interface FakeSocket extends Socket {
  /** Closes the socket from the server's or the network's side. */
  closeWithCode: (code: number) => void;
}

/** The `/events` WebSocket. */
export class FakeEvents {
  private readonly notifiers = new Set<() => void>();

  constructor(private readonly server: FakeServer) {}

  get openSocketCount(): number {
    return this.notifiers.size;
  }

  /** Sends each socket its account's cursor if that has moved, or closes it if its token is void. */
  notifySockets(): void {
    for (const notify of this.notifiers) void Promise.resolve().then(notify);
  }

  openSocket({ onOpen, onMessage, onClose }: SocketHandlers): FakeSocket {
    let accessToken: string | undefined;
    let sentCursor: number | undefined;

    const closeWithCode = (code: number): void => {
      if (this.notifiers.delete(notify)) void Promise.resolve(code).then(onClose);
    };
    const notify = (): void => {
      if (!this.notifiers.has(notify) || accessToken === undefined) return;
      const userId = this.server.auth.findUserId(accessToken);
      if (userId === undefined) {
        closeWithCode(TOKEN_REFUSED_CLOSE_CODE);
        return;
      }
      const cursor = this.server.getJournal(userId).revision;
      if (cursor !== sentCursor) onMessage(JSON.stringify({ type: 'changed', cursor }));
      sentCursor = cursor;
    };

    this.notifiers.add(notify);
    void Promise.resolve().then(onOpen);
    return {
      send: (text) => {
        ({ accessToken } = JSON.parse(text) as { accessToken: string });
        this.notifySockets();
      },
      close: () => closeWithCode(NORMAL_CLOSE_CODE),
      closeWithCode,
    };
  }
}
