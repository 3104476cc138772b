import { DeviceEventEmitter, NativeModules } from 'react-native';
import { sockets } from './sockets';

const SOCKET_URL = 'wss://api.example.com/socket';

// React Native's own class, which its start-up installs as the global.
globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;

function openSocket() {
  const listener = { onMessage: jest.fn(), onClose: jest.fn() };
  const socket = sockets.open(SOCKET_URL, 'token-1', listener);
  const id = NativeModules.WebSocketModule.connect.mock.lastCall[3];
  return { socket, listener, id };
}

test('the handshake carries the token as a Bearer header, and the URL does not', () => {
  const { id } = openSocket();

  expect(NativeModules.WebSocketModule.connect).toHaveBeenLastCalledWith(
    SOCKET_URL,
    null,
    { headers: { Authorization: 'Bearer token-1' } },
    id,
  );
});

test('a text frame reaches the listener', () => {
  const { listener, id } = openSocket();

  DeviceEventEmitter.emit('websocketMessage', { id, type: 'text', data: '{"type":"ready"}' });

  expect(listener.onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test('a refused handshake closes with code 1006', () => {
  const { listener, id } = openSocket();

  DeviceEventEmitter.emit('websocketFailed', { id, message: 'Expected HTTP 101 response' });

  expect(listener.onClose).toHaveBeenCalledWith(1006);
});

test('a socket that the app closed no longer calls its listener', () => {
  const { socket, listener, id } = openSocket();

  socket.close();
  DeviceEventEmitter.emit('websocketClosed', { id, code: 1000, reason: '' });

  expect(listener.onClose).not.toHaveBeenCalled();
});

test('a socket that was closed during its handshake is closed again when it opens', () => {
  const { socket, id } = openSocket();
  socket.close();
  NativeModules.WebSocketModule.close.mockClear();

  DeviceEventEmitter.emit('websocketOpen', { id, protocol: '' });

  expect(NativeModules.WebSocketModule.close).toHaveBeenCalledWith(1000, '', id);
});
