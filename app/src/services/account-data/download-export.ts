import type { DownloadedFile, Files } from '@/device/files';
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
  { session, config }: Pick<Services, 'session' | 'config'>,
  files: Files,
  { fileName, signal, onProgress }: ExportOptions,
): Promise<DownloadedFile> {
  const { sync } = session.state.getState().accountServices;
  onProgress({ step: 'syncing' });
  await sync.syncNow();
  const { phase } = sync.status.getState();
  if (phase === 'offline') throw new ApiError('offline');
  if (phase === 'failed') throw new ApiError('internal_error', 'The sync before the export failed');
  const token = session.getToken();
  if (token === null) throw new ApiError('unauthenticated');

  onProgress({ step: 'downloading', byteCount: 0 });
  try {
    return await files.download({
      url: `${config.apiUrl}/export`,
      headers: { Authorization: `Bearer ${token}` },
      name: fileName,
      mimeType: 'application/zip',
      signal,
      onProgress: (byteCount) => onProgress({ step: 'downloading', byteCount }),
    });
  } catch (error) {
    // A download error has no code. This request detects a lost connection or a revoked session.
    if (!signal.aborted) await session.refreshAccount();
    throw error;
  }
}
