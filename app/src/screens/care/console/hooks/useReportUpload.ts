import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { pickReport, type ReportFile } from '@/services/lab-console/pick-report';
import { uploadReport } from '@/services/lab-console/upload-report';
import { useDevice } from '@/stores/device';
import { useServices } from '@/stores/services';

import { useConsoleBookingMutation } from './useConsoleMutations';

const UNREADABLE_MESSAGE = "That file couldn't be read. Save it on this phone and choose it again.";

/** The selected PDF. Unmounting deletes the app's copies of it. */
export function useReportPicker() {
  const { files } = useDevice();
  const [report, setReport] = useState<ReportFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useEffect(() => () => files.removeTemporaryFiles(), [files]);

  const { mutate, isPending } = useMutation({
    mutationFn: () => pickReport(files).catch(() => ({ errorMessage: UNREADABLE_MESSAGE })),
    onSuccess(pick) {
      if (!pick) return;
      setReport('report' in pick ? pick.report : null);
      setErrorMessage('errorMessage' in pick ? pick.errorMessage : null);
    },
  });
  return { report, errorMessage, setErrorMessage, isPicking: isPending, pickFile: () => mutate() };
}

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
