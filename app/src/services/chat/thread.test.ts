import {
  createMessage,
  createMessagePage,
  createSummary,
  MESSAGES_ROUTE,
  startConnectedChat,
} from '../../../test/chat-fixture';
import { createErrorResponse } from '../../../test/scripted-api';

const SUMMARY_MESSAGE = createMessage(1, { kind: 'summary', body: null, summary: createSummary() });
const WITHDRAWN_MESSAGE = createMessage(1, { kind: 'withdrawn_summary', body: null });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startThread(firstReply: unknown) {
  const fixture = await startConnectedChat();
  return { ...fixture, ...(await fixture.openThread(firstReply)) };
}

function createDeferredReply() {
  let resolveReply!: (reply: unknown) => void;
  const reply = new Promise((resolve) => (resolveReply = resolve));
  return { reply, resolveReply };
}

test('a message that is delivered twice is listed once', async () => {
  const { receiveMessage, listSequences } = await startThread(createMessagePage([1]));

  await receiveMessage(createMessage(2));
  await receiveMessage(createMessage(2));

  expect(listSequences()).toEqual([1, 2]);
});

test("another thread's message is ignored", async () => {
  const { receiveMessage, listSequences } = await startThread(createMessagePage([1]));

  await receiveMessage(createMessage(2, { consultation_id: 'thread-2' }));

  expect(listSequences()).toEqual([1]);
});

test('messages that arrive out of order are listed in order, and never with a gap', async () => {
  const { receiveMessage, scriptPages, listSequences } = await startThread(createMessagePage([1]));
  const { reply, resolveReply } = createDeferredReply();
  scriptPages(reply);

  await receiveMessage(createMessage(3));
  expect(listSequences()).toEqual([1]);
  await receiveMessage(createMessage(2));
  resolveReply(createMessagePage([2, 3]));
  await jest.advanceTimersByTimeAsync(0);

  expect(listSequences()).toEqual([1, 2, 3]);
});

test('a ready frame catches up page by page, after the last sequence', async () => {
  const { server, receiveFrame, scriptPages, listSequences } = await startThread(
    createMessagePage([1]),
  );
  scriptPages(createMessagePage([2, 3], { has_more: true }), createMessagePage([4]));

  await receiveFrame({ type: 'ready' });

  expect(server.listQueries(MESSAGES_ROUTE)).toEqual([
    '',
    '?after=1&limit=200',
    '?after=3&limit=200',
  ]);
  expect(listSequences()).toEqual([1, 2, 3, 4]);
});

test('a message that arrives while the first page loads is not lost', async () => {
  const { reply, resolveReply } = createDeferredReply();
  const { receiveMessage, scriptPages, listSequences } = await startThread(reply);
  scriptPages(createMessagePage([2]));

  await receiveMessage(createMessage(2));
  resolveReply(createMessagePage([1]));
  await jest.advanceTimersByTimeAsync(0);

  expect(listSequences()).toEqual([1, 2]);
});

test('a failed catch-up is retried', async () => {
  const { receiveFrame, scriptPages, listSequences } = await startThread(createMessagePage([1]));
  scriptPages(createErrorResponse(503, 'database_unavailable'), createMessagePage([2]));

  await receiveFrame({ type: 'ready' });
  await jest.advanceTimersByTimeAsync(2000);

  expect(listSequences()).toEqual([1, 2]);
});

test('a thread whose screen was left makes no more requests', async () => {
  const { server, receiveFrame, closeThread } = await startThread(createMessagePage([1]));
  closeThread();

  await receiveFrame({ type: 'ready' });

  expect(server.listRequests(MESSAGES_ROUTE)).toHaveLength(1);
});

test('an older page is requested before the first sequence', async () => {
  const { server, thread, scriptPages, listSequences } = await startThread(
    createMessagePage([3, 4]),
  );
  scriptPages(createMessagePage([1, 2]));

  await thread.loadOlderPage();

  expect(server.listQueries(MESSAGES_ROUTE)).toEqual(['', '?before=3']);
  expect(listSequences()).toEqual([1, 2, 3, 4]);
});

test('a catch-up erases a summary that was withdrawn while disconnected', async () => {
  const { receiveFrame, scriptPages, listMessages } = await startThread(
    createMessagePage([], { messages: [SUMMARY_MESSAGE] }),
  );
  scriptPages(createMessagePage([], { withdrawn_ids: ['message-1'] }));

  await receiveFrame({ type: 'ready' });

  expect(listMessages()).toEqual([WITHDRAWN_MESSAGE]);
});

test('an outdated page does not restore a withdrawn summary', async () => {
  const { thread, receiveMessage, scriptPages, listMessages } = await startThread(
    createMessagePage([2]),
  );
  await receiveMessage(WITHDRAWN_MESSAGE);
  scriptPages(createMessagePage([], { messages: [SUMMARY_MESSAGE] }));

  await thread.loadOlderPage();

  expect(listMessages()[0]).toEqual(WITHDRAWN_MESSAGE);
});
