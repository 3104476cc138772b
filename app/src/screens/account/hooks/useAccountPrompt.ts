import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '@/navigation/hooks';
import {
  clearPendingEmployerCode,
  readPendingEmployerCode,
} from '@/services/session/pending-employer-code';
import { useDevice } from '@/stores/device';
import { useAccount } from '@/stores/session';

/**
 * Once per start, sends the employer code that was entered at sign-in, or asks for the open
 * protection choice. Both need the server, so offline they wait for the next start.
 */
export function useAccountPrompt(): void {
  const navigation = useAppNavigation();
  const { secureStore, network, crashReporter } = useDevice();
  const { email, role, protection } = useAccount();

  const openPrompt = useEffectEvent(async () => {
    const code = await readPendingEmployerCode(secureStore, email);
    if (!(await network.isConnected()) || !navigation.isFocused()) return;
    if (code && role === 'member') navigation.navigate('EmployerCode', { code });
    else if (protection === 'choice_required') navigation.navigate('AccountProtection');
    await clearPendingEmployerCode(secureStore);
  });

  useEffect(() => {
    openPrompt().catch((error) => crashReporter.reportError(error));
  }, [crashReporter]);
}
