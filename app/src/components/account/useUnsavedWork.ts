import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Route from 'lucide-react-native/icons/route';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { formatCount } from '@/lib/numbers/format';
import { readUnsavedWork, type UnsavedWork } from '@/services/session/unsaved-work';
import { useChatService } from '@/stores/chat';
import { useAccountServices } from '@/stores/services';
import { useSyncStatus } from '@/stores/sync';

export interface UnsavedWorkStatus {
  warnings: { icon: LucideIcon; message: string }[];
  /** True while queued rows are being pushed. `warnings` then leaves them out. */
  isSyncing: boolean;
}

export function listWarnings(unsavedWork: UnsavedWork): UnsavedWorkStatus['warnings'] {
  const { unsyncedCount, hasActiveRun, hasJournalDraft, hasUnsentText, hasBookingDraft } =
    unsavedWork;
  return [
    unsyncedCount > 0 && {
      icon: CloudOff,
      message: `${formatCount(unsyncedCount, 'change has', 'changes have')} not synced yet and will be lost.`,
    },
    hasActiveRun && { icon: Route, message: 'Your run in progress will be lost.' },
    hasJournalDraft && { icon: NotebookPen, message: 'Your unsaved note will be lost.' },
    hasUnsentText && { icon: MessageCircle, message: 'Your unsent messages will be lost.' },
    hasBookingDraft && { icon: TestTubes, message: 'Your unfinished lab booking will be lost.' },
  ].filter((warning) => warning !== false);
}

/** Starts a sync, and follows the signed-in account's unsaved work. */
export function useUnsavedWork(): UnsavedWorkStatus {
  const services = useAccountServices();
  useEffect(() => void services.sync.syncNow(), [services]);
  const { phase, queuedCount, rejectedCount } = useSyncStatus();
  const outgoingCount = useStore(useChatService().outbox.messages, ({ length }) => length);
  const selectUnsavedWork = useShallow((account: typeof services) =>
    readUnsavedWork(account, outgoingCount),
  );
  const unsavedWork = useSyncExternalStore(services.values.subscribe, () =>
    selectUnsavedWork(services),
  );
  if (!unsavedWork) return { warnings: [], isSyncing: false };

  const isSyncing = phase === 'syncing' && queuedCount > 0;
  const unsyncedCount = isSyncing ? rejectedCount : unsavedWork.unsyncedCount;
  return { warnings: listWarnings({ ...unsavedWork, unsyncedCount }), isSyncing };
}
