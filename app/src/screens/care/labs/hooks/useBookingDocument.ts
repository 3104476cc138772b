import { useEffect, useState } from 'react';

import type { DownloadedFile } from '@/device/files';
import { downloadFile } from '@/services/api/download-file';
import { ApiError } from '@/services/api/errors';
import { useDevice } from '@/stores/device';
import { useServices } from '@/stores/services';

type DocumentState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; file: DownloadedFile };

/** Downloads the PDF at the API's `path` once, and deletes it on unmounting. */
export function useBookingDocument(path: string, fileName: string): DocumentState {
  const services = useServices();
  const { files, network } = useDevice();
  const [state, setState] = useState<DocumentState>({ status: 'loading' });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    async function loadDocument() {
      if (!(await network.isConnected())) throw new ApiError('offline');
      const file = await downloadFile(services, files, {
        path,
        name: fileName,
        mimeType: 'application/pdf',
        signal,
      });
      if (signal.aborted) return file.remove();
      signal.addEventListener('abort', () => file.remove());
      setState({ status: 'ready', file });
    }
    loadDocument().catch((error) => signal.aborted || setState({ status: 'failed', error }));
    return () => controller.abort();
  }, [services, files, network, path, fileName]);

  return state;
}
