import type { SocketListener } from '@/device/sockets';

function createScriptedSocket(url: string, token: string, listener: SocketListener) {
  const socket = {
    url,
    token,
    isClosed: false,
    sentFrames: [] as unknown[],
    send: (text: string) => void socket.sentFrames.push(JSON.parse(text)),
    close() {
      socket.isClosed = true;
    },
    receiveFrame(frame: unknown) {
      if (!socket.isClosed) listener.onMessage(JSON.stringify(frame));
    },
    disconnect(code = 1006) {
      socket.isClosed = true;
      listener.onClose(code);
    },
  };
  return socket;
}

/** Records each socket that the app opens. The test plays the server's side. */
export function createScriptedSockets() {
  const openedSockets: ReturnType<typeof createScriptedSocket>[] = [];
  return {
    openedSockets,
    getLatest: () => openedSockets.at(-1)!,
    open(url: string, token: string, listener: SocketListener) {
      const socket = createScriptedSocket(url, token, listener);
      openedSockets.push(socket);
      return socket;
    },
  };
}
