import { type Sockets, wrapWebSocket } from '../sockets';

// React Native's constructor takes handshake headers. The DOM typings hide that parameter.
type NativeWebSocketConstructor = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export const sockets: Sockets = {
  open(url, token, listener) {
    const NativeWebSocket = WebSocket as unknown as NativeWebSocketConstructor;
    const headers = { Authorization: `Bearer ${token}` };
    return wrapWebSocket(new NativeWebSocket(url, null, { headers }), listener);
  },
};
