import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { authenticator } from './authenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication/src/LocalAuthentication.types'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it('accepts a passcode without biometrics', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await authenticator.authenticate('Unlock')).toBe('success');
});

it('is unavailable on a phone without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticator.authenticate('Unlock')).toBe('unavailable');
});

it.each(['user_cancel', 'lockout', 'not_available', 'not_enrolled'])(
  'fails with %s while the phone has a passcode',
  async (error) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await authenticator.authenticate('Unlock')).toBe('failed');
  },
);
