import type { DownloadedFile, Files } from '@/device/files';
import { downloadFile } from '../api/download-file';
import { ApiError } from '../api/errors';
import type { Services } from '../services';

export type ExportProgress = { step: 'syncing' } | { step: 'downloading'; byteCount: number };

interface ExportOptions {
  fileName: string;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

/** Syncs, so that the ZIP holds this device's queued rows, and then downloads it. */
export async function downloadExport(
  services: Pick<Services, 'session' | 'config'>,
  files: Files,
  { fileName, signal, onProgress }: ExportOptions,
): Promise<DownloadedFile> {
  const { sync } = services.session.state.getState().accountServices;
  onProgress({ step: 'syncing' });
  await sync.syncNow();
  const { phase } = sync.status.getState();
  if (phase === 'offline') throw new ApiError('offline');
  if (phase === 'failed') throw new ApiError('internal_error', 'The sync before the export failed');

  onProgress({ step: 'downloading', byteCount: 0 });
  return downloadFile(services, files, {
    path: '/export',
    name: fileName,
    mimeType: 'application/zip',
    signal,
    onProgress: (byteCount) => onProgress({ step: 'downloading', byteCount }),
  });
}
