import axios, { getAdapter } from 'axios';

import type { ServerConnection } from '@/services/api/server-connection';

export function createServerConnection(baseUrl: string): ServerConnection {
  const socketBaseUrl = baseUrl.replace(/^http/, 'ws').replace(/\/$/, '');
  return {
    baseUrl,
    httpAdapter: getAdapter(axios.defaults.adapter),
    openSocket(path, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(socketBaseUrl + path);
      socket.addEventListener('open', onOpen);
      socket.addEventListener('message', (event) => onMessage(String(event.data)));
      socket.addEventListener('close', (event) => onClose(event.code));
      return socket;
    },
  };
}
