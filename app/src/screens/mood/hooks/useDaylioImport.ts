import { useState } from 'react';

import { waitForPaint } from '@/components/feedback/wait-for-paint';
import { DaylioFileError } from '@/lib/daylio/errors';
import {
  buildImportedEntries,
  type DaylioImportPlan,
  planDaylioImport,
  rejectFutureEntries,
} from '@/lib/daylio/import-plan';
import { checkDaylioFileSize, parseDaylioCsv } from '@/lib/daylio/parse-daylio-csv';
import { computeScoreDistribution, type ScoreShare } from '@/lib/mood/statistics';
import { listMoodTags, resolveImportedTags } from '@/lib/mood/tags';
import { getErrorMessage } from '@/services/api/error-messages';
import { useToday } from '@/stores/clock';
import { useDevice } from '@/stores/device';
import { useRecordStore } from '@/stores/records';

const SAVE_BATCH_SIZE = 500;

type ImportState =
  | { phase: 'idle' }
  | { phase: 'reading' }
  | { phase: 'preview'; plan: DaylioImportPlan }
  | { phase: 'saving'; savedCount: number; entryCount: number }
  | { phase: 'finished'; entryCount: number; distribution: ScoreShare[] }
  | { phase: 'failed'; title: string; message: string };

export function useDaylioImport() {
  const { files, haptics, random } = useDevice();
  const store = useRecordStore();
  const today = useToday();
  const [state, setState] = useState<ImportState>({ phase: 'idle' });

  async function chooseFile() {
    try {
      const file = await files.pickFile();
      if (!file) return;
      setState({ phase: 'reading' });
      checkDaylioFileSize(file.byteCount);
      const text = await file.readText();
      await waitForPaint();
      const storedEntries = new Map(store.listAll('mood_entry').map(({ id, data }) => [id, data]));
      const plan = planDaylioImport(
        rejectFutureEntries(parseDaylioCsv(text), today),
        storedEntries,
      );
      setState({ phase: 'preview', plan });
    } catch (error) {
      const message =
        error instanceof DaylioFileError
          ? error.message
          : "It couldn't be opened as text. Choose the CSV file that Daylio exported.";
      setState({ phase: 'failed', title: "This file can't be imported", message });
    }
  }

  async function importEntries(plan: DaylioImportPlan, scoreByLabel: ReadonlyMap<string, number>) {
    const entryCount = plan.newEntries.length;
    setState({ phase: 'saving', savedCount: 0, entryCount });
    await waitForPaint();
    try {
      const { records, newTags } = resolveImportedTags(
        buildImportedEntries(plan, scoreByLabel),
        listMoodTags(store.listAll('mood_tag')),
      );
      store.saveMany(
        'mood_tag',
        newTags.map(({ id, ...data }) => ({ id: id ?? random.createUuid(), data })),
      );
      for (let savedCount = 0; savedCount < entryCount; savedCount += SAVE_BATCH_SIZE) {
        setState({ phase: 'saving', savedCount, entryCount });
        await waitForPaint();
        store.saveMany('mood_entry', records.slice(savedCount, savedCount + SAVE_BATCH_SIZE));
      }
      haptics.play('success');
      const distribution = computeScoreDistribution(records.map(({ data }) => data));
      setState({ phase: 'finished', entryCount, distribution });
    } catch (error) {
      const message = `${getErrorMessage(error)} Importing the file again adds only what is missing.`;
      setState({ phase: 'failed', title: "The import didn't finish", message });
    }
  }

  return { state, chooseFile, importEntries };
}
