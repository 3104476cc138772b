import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Authenticator } from '../authenticator';

// isEnrolledAsync reports biometrics only, and ignores a passcode.
const isAvailable = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export const authenticator: Authenticator = {
  isAvailable,
  async authenticate(promptMessage) {
    if (!(await isAvailable())) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? 'success' : 'failed';
  },
};
