import { ENTITIES, type EntityData, type EntityName } from './entities';
import type { RecordStore } from './record-store';

type Undo = () => void;

/** Returns a function that saves the current children of a record again. */
function captureChildren(store: RecordStore, parentEntity: EntityName, parentId: string): Undo {
  const groups = (Object.keys(ENTITIES) as EntityName[]).flatMap((entity) => {
    const definition = ENTITIES[entity];
    if (!('parent' in definition) || definition.parent.entity !== parentEntity) return [];
    const children = store
      .listAll(entity)
      .filter(({ data }) => Reflect.get(data, definition.parent.field) === parentId);
    return { entity, children };
  });
  return () => groups.forEach(({ entity, children }) => store.saveMany(entity, children));
}

export function saveWithUndo<E extends EntityName>(
  store: RecordStore,
  entity: E,
  id: string,
  data: EntityData<E>,
): Undo {
  const previous = store.getFullData(entity, id);
  store.save(entity, id, data);
  return () => (previous ? store.save(entity, id, previous) : store.remove(entity, id));
}

/**
 * Returns null when there is no such record. Its children are left for the server to delete, so
 * that they survive if a later edit from another device wins; the undo pushes them again.
 */
export function removeWithUndo(store: RecordStore, entity: EntityName, id: string): Undo | null {
  const data = store.getFullData(entity, id);
  if (!data) return null;
  const restoreChildren = captureChildren(store, entity, id);
  store.remove(entity, id);
  return () => {
    store.save(entity, id, data);
    restoreChildren();
  };
}
