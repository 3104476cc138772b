import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useToasts } from '@/components/feedback/useToasts';
import type { DownloadedFile } from '@/device/files';
import { downloadExport, type ExportProgress } from '@/services/account-data/download-export';
import { useAppLock } from '@/stores/app-lock';
import { useToday } from '@/stores/clock';
import { useDevice } from '@/stores/device';
import { useServices } from '@/stores/services';

/** Runs an export and opens the share sheet. Unmounting cancels it. */
export function useExport() {
  const services = useServices();
  const { files } = useDevice();
  const appLock = useAppLock();
  const { showError } = useToasts();
  const fileName = `dayleaf-export-${useToday()}.zip`;
  const [progress, setProgress] = useState<ExportProgress>({ step: 'syncing' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: (signal: AbortSignal) =>
      downloadExport(services, files, { fileName, signal, onProgress: setProgress }),
  });

  function shareFile(file: DownloadedFile) {
    appLock.runWhenOpen(() => void file.share().catch(showError));
  }

  return {
    status: mutation.status,
    error: mutation.error,
    progress,
    fileName,
    startExport() {
      controllerRef.current = new AbortController();
      mutation.mutate(controllerRef.current.signal, { onSuccess: shareFile });
    },
    cancelExport() {
      controllerRef.current?.abort();
      mutation.reset();
    },
    shareAgain() {
      if (mutation.data) shareFile(mutation.data);
    },
  };
}
