import { createTestDevice } from '../../../test/device';
import { createErrorResponse } from '../../../test/scripted-api';
import { startServices } from '../../../test/start-services';
import { storeSession } from '../../../test/stored-session';
import { uploadReport } from './upload-report';

let device;
let app;

async function sendReport(reply) {
  device.files.nextPickedFile = { name: 'report.pdf', text: '%PDF-1.7' };
  device.files.nextUploadReply = reply;
  return uploadReport(app, device.network, {
    bookingId: 'a',
    confirmedName: 'Mémber 一',
    copy: await (await device.files.pickFile()).createTemporaryCopy(),
    onProgress: () => {},
    signal: new AbortController().signal,
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = createTestDevice();
  await storeSession(device);
  app = await startServices(device);
});
afterEach(() => {
  app.stop();
  jest.useRealTimers();
});

it('percent-encodes the confirmed name', async () => {
  await sendReport({ status: 200, body: '{}' });

  const [{ headers }] = device.files.uploadRequests;
  expect(headers['X-Confirmed-Name']).toBe('M%C3%A9mber%20%E4%B8%80');
});

it.each([
  ['name_mismatch', { status: 409, body: '{"code":"name_mismatch"}' }],
  ['request_too_large', { status: 413, body: '<html>From a proxy</html>' }],
  ['offline', null],
])('rejects with %s for the reply %j', async (code, reply) => {
  await expect(sendReport(reply)).rejects.toMatchObject({ code });
});

it('starts no upload without a connection', async () => {
  device.network.setConnected(false);

  await expect(sendReport(null)).rejects.toMatchObject({ code: 'offline' });

  expect(device.files.uploadRequests).toEqual([]);
});

it('ends a revoked session', async () => {
  app.server.setHandler('GET /account', () => createErrorResponse(401, 'session_revoked'));

  await expect(sendReport({ status: 401, body: '' })).rejects.toMatchObject({
    code: 'session_revoked',
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(app.session.state.getState().session.status).toBe('signed-out');
});
