import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { DeviceServices } from '@/device/services';
import type { AppConfig } from '@/services/config';
import { createServices } from '@/services/services';
import { DeviceContext } from './device';
import { ServicesContext } from './services';

interface ServicesProviderProps {
  device: DeviceServices;
  config: AppConfig;
  children: ReactNode;
}

/** Creates the services from the first render's `device` and `config`, and runs them. */
export function ServicesProvider({ device, config, children }: ServicesProviderProps) {
  const [services] = useState(() => createServices({ device, config }));
  useEffect(() => services.start(), [services]);

  return (
    <DeviceContext value={device}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    </DeviceContext>
  );
}
