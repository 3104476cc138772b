export interface SocketListener {
  onMessage(text: string): void;
  /** A refused handshake has the same `code` as a network failure, 1006. */
  onClose(code: number): void;
}

export interface Socket {
  /** Throws until the handshake has completed. */
  send(text: string): void;
  /** The listener is not called afterwards. */
  close(): void;
}

export interface Sockets {
  /** Opens a WebSocket whose handshake carries `token`. The token is never part of `url`. */
  open(url: string, token: string, listener: SocketListener): Socket;
}

/** Adapts a platform's WebSocket to the Socket interface. */
export function wrapWebSocket(webSocket: WebSocket, listener: SocketListener): Socket {
  webSocket.onmessage = ({ data }) => listener.onMessage(String(data));
  webSocket.onclose = ({ code }) => listener.onClose(code);
  return {
    send: (text) => webSocket.send(text),
    close() {
      webSocket.onmessage = null;
      webSocket.onclose = null;
      // Android ignores a close during the handshake, and would keep the socket open.
      webSocket.onopen = () => webSocket.close();
      webSocket.close();
    },
  };
}
