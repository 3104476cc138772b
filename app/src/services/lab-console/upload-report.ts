import type { TemporaryCopy, UploadRequest } from '@/device/files';
import type { Network } from '@/device/network';
import type { ConsoleBooking } from '@/lib/labs/console';
import { readError } from '../api/client';
import { ApiError } from '../api/errors';
import type { Services } from '../services';

interface ReportUpload extends Pick<UploadRequest, 'onProgress' | 'signal'> {
  bookingId: string;
  confirmedName: string;
  copy: TemporaryCopy;
}

/** Resolves to the changed booking. The API client cannot stream a file or report progress. */
export async function uploadReport(
  { session, config }: Pick<Services, 'session' | 'config'>,
  network: Pick<Network, 'isConnected'>,
  { bookingId, confirmedName, copy, onProgress, signal }: ReportUpload,
): Promise<ConsoleBooking> {
  const token = session.getToken();
  if (token === null) throw new ApiError('unauthenticated');
  if (!(await network.isConnected())) throw new ApiError('offline');

  const { status, body } = await copy
    .upload({
      url: `${config.apiUrl}/lab-console/bookings/${bookingId}/report`,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/pdf',
        'X-Confirmed-Name': encodeURIComponent(confirmedName),
      },
      onProgress,
      signal,
    })
    .catch((error: unknown) => {
      throw signal.aborted ? error : new ApiError('offline');
    });
  if (status === 200) return JSON.parse(body) as ConsoleBooking;
  // The API client ends an expired or revoked session when it receives the same status.
  if (status === 401) await session.refreshAccount();
  throw await readError(new Response(body, { status }));
}
