import { createServices } from '@/services/services';
import type { TestDevice } from './device';
import { API_URL, createScriptedApi } from './scripted-api';

/** Starts the services as a launch does, against a scripted API. Needs Jest's fake timers. */
export async function startServices(device: TestDevice) {
  const server = createScriptedApi();
  const services = createServices({ device, config: { apiUrl: API_URL }, fetch: server.fetch });
  const stop = services.start();
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, ...services.session.state.getState().accountServices, server, stop };
}
