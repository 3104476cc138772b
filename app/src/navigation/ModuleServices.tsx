import { useEffect } from 'react';

import { type TrackingModule, useEnabledModules } from '@/modules';
import { useDevice } from '@/stores/device';
import { useAccountServices } from '@/stores/services';

/** Runs the service of each enabled module. */
export function ModuleServices() {
  return useEnabledModules().map((module) => <ModuleService key={module.id} module={module} />);
}

function ModuleService({ module }: { module: TrackingModule }) {
  const account = useAccountServices();
  const device = useDevice();
  useEffect(() => module.startService?.(account, device), [module, account, device]);
  return null;
}
