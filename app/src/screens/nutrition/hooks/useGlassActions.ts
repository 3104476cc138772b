import { useRecordActions } from '@/components/hooks/useRecordActions';
import { createEntryInstant } from '@/lib/nutrition/entry-time';
import { formatMillilitres, GLASS_ML } from '@/lib/nutrition/water';
import { useDevice } from '@/stores/device';
import { useRecordStore } from '@/stores/records';

export const GLASS_LABEL = formatMillilitres(GLASS_ML);

/** Changes the water of `date` by one glass, with undo. */
export function useGlassActions(date: string): { addGlass: () => void; removeGlass: () => void } {
  const store = useRecordStore();
  const { random } = useDevice();
  const { saveRecordWithUndo, removeRecord } = useRecordActions();
  return {
    addGlass() {
      const drink = { ml: GLASS_ML, ...createEntryInstant(date, new Date()) };
      saveRecordWithUndo('water_entry', random.createUuid(), drink, `${GLASS_LABEL} added`);
    },
    removeGlass() {
      const latest = store.listRange('water_entry', date, date).at(-1);
      if (!latest) return;
      const ml = latest.data.ml - GLASS_ML;
      const message = `${GLASS_LABEL} removed`;
      if (ml < GLASS_ML) removeRecord('water_entry', latest.id, message);
      else saveRecordWithUndo('water_entry', latest.id, { ...latest.data, ml }, message);
    },
  };
}
