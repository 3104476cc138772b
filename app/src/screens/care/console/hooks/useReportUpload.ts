import { useEffect, useRef, useState } from 'react';

import type { ReportFile } from '@/services/lab-console/pick-report';
import { uploadReport } from '@/services/lab-console/upload-report';
import { useDevice } from '@/stores/device';
import { useServices } from '@/stores/services';

import { useConsoleBookingMutation } from './useConsoleMutations';

/** Uploads a report for `bookingId`. Unmounting cancels it. */
export function useReportUpload(bookingId: string) {
  const services = useServices();
  const { network } = useDevice();
  const [sentFraction, setSentFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useConsoleBookingMutation(
    bookingId,
    ({ report, confirmedName }: { report: ReportFile; confirmedName: string }) => {
      controllerRef.current = new AbortController();
      setSentFraction(0);
      return uploadReport(services, network, {
        bookingId,
        confirmedName,
        copy: report.copy,
        signal: controllerRef.current.signal,
        onProgress: setSentFraction,
      });
    },
  );

  function cancelUpload() {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return { mutation, sentFraction, cancelUpload };
}
