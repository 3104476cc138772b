import { createTestDevice } from '../../../test/device';
import { createAccount, createErrorResponse } from '../../../test/scripted-api';
import { startServices } from '../../../test/start-services';
import { storeSession } from '../../../test/stored-session';
import {
  confirmRecoveryCode,
  isKnownRecoveryCode,
  saveKnownRecoveryCode,
} from './known-recovery-code';
import { readPendingApproval } from './pending-approval';

const ACCOUNT = createAccount({ protection: 'on' });
const SIGN_IN = { session_token: 'new-token', account: ACCOUNT };
const PROOF = { token: 'link-token' };
const APPROVAL = {
  approval_token: 'approval-token',
  status: 'pending',
  confirmation_code: '123456',
  expires_at: '2027-01-15T12:00:00Z',
  automatic_approval_at: null,
};

let device;
let app;

const flushRequests = () => jest.advanceTimersByTimeAsync(0);
const getState = () => app.session.state.getState();

beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice();
});
afterEach(async () => {
  app.stop();
  await flushRequests();
  jest.useRealTimers();
});

describe('a new device', () => {
  beforeEach(async () => {
    app = await startServices(device);
    app.server.setHandler('POST /auth/verify', () => SIGN_IN);
    app.server.setHandler('POST /auth/approval', () => APPROVAL);
    app.server.setHandler('POST /auth/approval/poll', () => ({
      ...APPROVAL,
      status: 'approved',
      sign_in: SIGN_IN,
    }));
  });

  it('stores its approval request', async () => {
    await app.session.requestApproval(PROOF);

    expect(await readPendingApproval(device.secureStore)).toEqual(APPROVAL);
  });

  it('removes the request once it is approved', async () => {
    await app.session.requestApproval(PROOF);

    await app.session.pollApproval('approval-token');

    expect(getState().session).toEqual({ status: 'signed-in', account: ACCOUNT });
    expect(await readPendingApproval(device.secureStore)).toBeNull();
  });

  it.each([
    ['abcde-fghjk-mnpqr-23456', true],
    ['ABCDEFGHJKMNPQR23457', false],
  ])('recognises %s after a sign-in with the recovery code: %p', async (code, expected) => {
    await app.session.signInWithRecoveryCode(PROOF, 'ABCDEFGHJKMNPQR23456');

    expect(isKnownRecoveryCode(getState().accountServices.values, code)).toBe(expected);
  });

  it('does not store the recovery code itself', async () => {
    await app.session.signInWithRecoveryCode(PROOF, 'ABCDEFGHJKMNPQR23456');

    const storedValues = [...device.storage.instances.get('account').entries.values()];
    expect(storedValues.join()).not.toContain('ABCDEFGHJKMNPQR23456');
  });
});

describe('a device whose session expired', () => {
  beforeEach(async () => {
    await storeSession(device, ACCOUNT);
    app = await startServices(device);
    app.server.setHandler('POST /sync', () => createErrorResponse(401, 'session_expired'));
    await app.sync.syncNow();
    app.stop();
    app = await startServices(device);
  });

  it('sends the expired token with its proof', async () => {
    app.server.setHandler('POST /auth/verify', () => SIGN_IN);

    await app.session.signInWithToken('link-token');

    expect(app.server.listRequests('POST /auth/verify')).toMatchObject([{ token: 'stored-token' }]);
  });

  it('wipes once the session is revoked', async () => {
    app.server.setHandler('GET /account', () => createErrorResponse(401, 'session_revoked'));

    await app.session.restore();
    await flushRequests();

    expect(device.storage.exists('account')).toBe(false);
  });

  it('keeps its store while the session is only expired', async () => {
    app.server.setHandler('GET /account', () => createErrorResponse(401, 'session_expired'));

    await app.session.restore();
    await flushRequests();

    expect(device.storage.exists('account')).toBe(true);
  });

  it('revokes that session when another account signs in', async () => {
    const account = createAccount({ id: 'other-id' });
    app.server.setHandler('POST /auth/verify', () => ({ ...SIGN_IN, account }));

    await app.session.signInWithToken('link-token');
    await flushRequests();

    expect(app.server.listRequests('POST /auth/sign-out')).toMatchObject([
      { token: 'stored-token' },
    ]);
  });
});

describe('confirming a new recovery code', () => {
  const CONFIRM_ROUTE = 'POST /account/recovery-code/confirm';

  beforeEach(async () => {
    await storeSession(device, ACCOUNT, ({ values }) => saveKnownRecoveryCode(values, 'OLD'));
    app = await startServices(device);
  });

  it('stops recognising the old code when the reply is lost', async () => {
    app.server.setHandler(CONFIRM_ROUTE, () => createErrorResponse(500, 'internal_error'));

    await expect(confirmRecoveryCode(app.session.api, app.values, 'NEW')).rejects.toThrow();

    expect(isKnownRecoveryCode(app.values, 'OLD')).toBe(false);
  });

  it('succeeds when the storage cannot keep the digest', async () => {
    app.server.setHandler(CONFIRM_ROUTE, () => {
      device.storage.failWritesAfter(0);
      return ACCOUNT;
    });

    const { data } = await confirmRecoveryCode(app.session.api, app.values, 'NEW');

    expect(data).toEqual(ACCOUNT);
  });
});

it('publishes an account change that the storage cannot cache', async () => {
  await storeSession(device, createAccount({ protection: 'off' }));
  app = await startServices(device);
  device.storage.failWritesAfter(0);

  app.session.updateAccount(ACCOUNT);

  expect(getState().session.account.protection).toBe('on');
});

it('keeps an account change over an older refresh that arrives later', async () => {
  await storeSession(device, createAccount({ protection: 'off' }));
  app = await startServices(device);
  app.server.setHandler('GET /account', () => {
    app.session.updateAccount(ACCOUNT);
    return createAccount({ protection: 'off' });
  });

  await app.session.refreshAccount();

  expect(getState().session.account.protection).toBe('on');
});
