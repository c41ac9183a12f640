import type { AxiosAdapter } from 'axios';

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Is also called when the connection could not be opened. */
  onClose: (code: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

/** The address of the server and the transports that reach it. */
export interface ServerConnection {
  baseUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket: (path: string, handlers: SocketHandlers) => Socket;
}
