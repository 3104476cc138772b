import {
  CONSULTATION_ID,
  createMessage,
  createMessagePage,
  launchChat,
  startConnectedChat,
} from '../../../test/chat-fixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function sendHello() {
  const fixture = await startConnectedChat();
  fixture.chat.sendText(CONSULTATION_ID, 'Hello');
  const listOutgoing = () => fixture.chat.outbox.messages.getState();
  const { clientId } = listOutgoing()[0];
  const frame = { type: 'message', consultationId: CONSULTATION_ID, body: 'Hello', clientId };
  const storedMessage = createMessage(1, { client_id: clientId, sender: 'member' });
  return { ...fixture, listOutgoing, clientId, frame, storedMessage };
}

test('a text is sending until the server acknowledges it', async () => {
  const { sockets, listOutgoing, frame, receiveMessage, storedMessage } = await sendHello();
  expect(sockets.getLatest().sentFrames).toEqual([frame]);
  expect(listOutgoing()).toMatchObject([{ body: 'Hello', failure: null }]);

  await receiveMessage(storedMessage);

  expect(listOutgoing()).toEqual([]);
});

test('a page that holds the client id acknowledges the text', async () => {
  const { listOutgoing, openThread, storedMessage } = await sendHello();

  await openThread(createMessagePage([], { messages: [storedMessage] }));

  expect(listOutgoing()).toEqual([]);
});

test('an unacknowledged text is resent with its client id after a reconnection', async () => {
  const { sockets, receiveFrame, frame } = await sendHello();
  sockets.getLatest().disconnect();
  await jest.advanceTimersByTimeAsync(1000);

  await receiveFrame({ type: 'ready' });

  expect(sockets.openedSockets[1].sentFrames).toEqual([frame]);
});

test('a text fails after 15 seconds without an acknowledgement', async () => {
  const { listOutgoing } = await sendHello();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(listOutgoing()).toMatchObject([{ failure: 'timeout' }]);
});

test('a retry repeats the client id', async () => {
  const { chat, sockets, listOutgoing, frame } = await sendHello();
  await jest.advanceTimersByTimeAsync(15_000);

  chat.retryText(listOutgoing()[0]);

  expect(sockets.getLatest().sentFrames).toEqual([frame, frame]);
});

test('a text fails at once without a network', async () => {
  const { chat, device } = await startConnectedChat();
  device.network.setConnected(false);

  chat.sendText(CONSULTATION_ID, 'Hello');

  expect(chat.outbox.messages.getState()).toMatchObject([{ failure: 'offline' }]);
});

test("a refused text fails with the server's code", async () => {
  const { receiveFrame, listOutgoing, clientId } = await sendHello();

  await receiveFrame({
    type: 'error',
    code: 'consultation_closed',
    message: 'The consultation is closed.',
    clientId,
    retryAfterSeconds: null,
  });

  expect(listOutgoing()).toMatchObject([{ failure: 'consultation_closed' }]);
});

test('an unsent text outlives a restart, and waits for a retry', async () => {
  const { device, stop, clientId } = await sendHello();
  stop();
  await jest.advanceTimersByTimeAsync(0);

  const { chat } = await launchChat(device);

  expect(chat.outbox.messages.getState()).toMatchObject([
    { clientId, body: 'Hello', failure: 'timeout' },
  ]);
});

test('signing out discards unsent texts', async () => {
  const { session, listOutgoing } = await sendHello();

  await session.signOut();

  expect(listOutgoing()).toEqual([]);
});
