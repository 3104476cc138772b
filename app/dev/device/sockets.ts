import { type Sockets, wrapWebSocket } from '@/device/sockets';

// A browser cannot set handshake headers, so the dev server reads the token from a subprotocol.
export const sockets: Sockets = {
  open: (url, token, listener) => wrapWebSocket(new WebSocket(url, ['bearer', token]), listener),
};
