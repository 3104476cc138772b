import type { DownloadedFile, DownloadRequest, Files } from '@/device/files';
import type { Services } from '../services';
import { ApiError, DownloadError } from './errors';

/** Downloads the reply of the API's `path` to a temporary file, as the signed-in account. */
export async function downloadFile(
  { session, config }: Pick<Services, 'session' | 'config'>,
  files: Files,
  { path, ...request }: Omit<DownloadRequest, 'url' | 'headers'> & { path: string },
): Promise<DownloadedFile> {
  const token = session.getToken();
  if (token === null) throw new ApiError('unauthenticated');
  try {
    return await files.download({
      ...request,
      url: config.apiUrl + path,
      headers: { Authorization: `Bearer ${token}` },
    });
  } catch (error) {
    if (request.signal?.aborted) throw error;
    // A download error has no code. This request detects a lost connection or a revoked session.
    await session.refreshAccount();
    throw new DownloadError('The download was refused or could not be stored', { cause: error });
  }
}
