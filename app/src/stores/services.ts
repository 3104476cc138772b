import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppConfig } from '@/services/config';
import type { Services } from '@/services/services';
import type { AccountServices } from '@/services/session/account-services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor');
  return services;
}

export function useAccountServices(): AccountServices {
  return useStore(useServices().session.state, (state) => state.accountServices);
}

export function useConfig(): AppConfig {
  return useServices().config;
}
