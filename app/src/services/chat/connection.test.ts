import { startChat, startConnectedChat } from '../../../test/chat-fixture';
import { createAccount, createErrorResponse } from '../../../test/scripted-api';

beforeEach(() => {
  jest.useFakeTimers();
  // The longest delay that the jitter allows.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
});

test('a signed-in member connects with the session token', async () => {
  const { sockets } = await startChat();

  expect(sockets.openedSockets).toMatchObject([
    { url: 'wss://api.example.com/chat', token: 'stored-token' },
  ]);
});

test('a lab operator opens no socket', async () => {
  const { sockets } = await startChat(createAccount({ role: 'lab_operator' }));

  expect(sockets.openedSockets).toEqual([]);
});

test('the reconnection delay doubles up to 30 seconds', async () => {
  const { sockets } = await startChat();
  const delays = [];

  for (let attempt = 1; attempt <= 7; attempt++) {
    const failureTime = Date.now();
    sockets.getLatest().disconnect();
    while (sockets.openedSockets.length === attempt) await jest.advanceTimersByTimeAsync(1000);
    delays.push(Date.now() - failureTime);
  }

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a ready frame resets the reconnection delay', async () => {
  const { sockets, receiveFrame } = await startChat();
  sockets.getLatest().disconnect();
  await jest.advanceTimersByTimeAsync(1000);
  await receiveFrame({ type: 'ready' });

  sockets.getLatest().disconnect();
  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets.openedSockets).toHaveLength(3);
});

test('a socket that does not answer a ping is replaced', async () => {
  const { sockets } = await startConnectedChat();

  await jest.advanceTimersByTimeAsync(36_000);

  expect(sockets.openedSockets).toMatchObject([
    { sentFrames: [{ type: 'ping' }], isClosed: true },
    { isClosed: false },
  ]);
});

test('a socket that answers a ping is kept', async () => {
  const { sockets, receiveFrame } = await startConnectedChat();
  await jest.advanceTimersByTimeAsync(25_000);

  await receiveFrame({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(20_000);

  expect(sockets.openedSockets).toMatchObject([{ isClosed: false }]);
});

test('the socket stays closed in the background, and reopens in the foreground', async () => {
  const { device, sockets } = await startConnectedChat();

  device.appState.setState('background');
  await jest.advanceTimersByTimeAsync(120_000);
  device.appState.setState('active');

  expect(sockets.openedSockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('losing the network sets the status to offline at once', async () => {
  const { chat, device } = await startConnectedChat();

  device.network.setConnected(false);

  expect(chat.connection.status.getState()).toBe('offline');
});

test('signing out closes the socket permanently', async () => {
  const { session, sockets } = await startConnectedChat();

  await session.signOut();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets.openedSockets).toMatchObject([{ isClosed: true }]);
});

test('a close for a revoked session signs the device out', async () => {
  const { server, session, sockets } = await startConnectedChat();
  server.setHandler('GET /account', () => createErrorResponse(401, 'session_revoked'));

  sockets.getLatest().disconnect(4401);
  await jest.advanceTimersByTimeAsync(0);

  expect(session.state.getState().session).toMatchObject({
    status: 'signed-out',
    reason: 'revoked',
  });
});
