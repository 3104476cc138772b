import type { Files } from '@/device/files';
import type { ErasableModuleId } from '../api/types';
import type { EntityName } from '../records/entities';
import type { Services } from '../services';

export interface ErasableModule {
  id: ErasableModuleId;
  entities: readonly EntityName[];
  stopRecording?: (services: Services) => void;
}

/**
 * Erases a module's records on the server, then what only this device holds: unsynced rows, account
 * values named `<module id>/…` and exported files. A rejected request changes nothing here.
 */
export async function eraseModule(
  services: Services,
  files: Files,
  module: ErasableModule,
): Promise<void> {
  const { records, values, sync } = services.session.state.getState().accountServices;
  await services.session.api.POST('/account/erase', { body: { module: module.id } });
  module.stopRecording?.(services);
  module.entities.forEach((entity) => records.removeUnsynced(entity));
  values.removeByPrefix(`${module.id}/`);
  files.removeTemporaryFiles();
  // The pull delivers the erasure, which removes the synced rows.
  await sync.syncNow();
}
