import { useEffect, useState } from 'react';

import {
  clearPendingApproval,
  type PendingApproval,
  readPendingApproval,
} from '@/services/session/pending-approval';
import { useDevice } from '@/stores/device';

/** This device's open approval request, including one made before the last restart. */
export function usePendingApproval() {
  const { secureStore, crashReporter } = useDevice();
  const [approval, setApproval] = useState<PendingApproval | null>(null);

  useEffect(() => {
    readPendingApproval(secureStore).then(setApproval, (error) => crashReporter.reportError(error));
  }, [secureStore, crashReporter]);

  function discardApproval() {
    setApproval(null);
    clearPendingApproval(secureStore).catch((error) => crashReporter.reportError(error));
  }

  return { approval, setApproval, discardApproval };
}
