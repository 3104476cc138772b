import type { Files } from '@/device/files';
import type { Schemas } from '../api/types';
import type { EntityName } from '../records/entities';
import type { SessionService } from '../session/session.service';

type ErasableModuleId = Schemas['ModuleErasureRequest']['module'];

/**
 * Erases a module's records on the server, then what only this device holds: unsynced rows, account
 * values named `<module id>/…` and exported files. A rejected request changes nothing here.
 */
export async function eraseModule(
  module: { id: string; entities: readonly EntityName[] },
  session: SessionService,
  files: Files,
): Promise<void> {
  const { records, values, sync } = session.state.getState().accountServices;
  await session.api.POST('/account/erase', { body: { module: module.id as ErasableModuleId } });
  module.entities.forEach((entity) => records.removeUnsynced(entity));
  values.removeByPrefix(`${module.id}/`);
  files.removeTemporaryFiles();
  // The pull delivers the tombstones of the synced rows.
  await sync.syncNow();
}
