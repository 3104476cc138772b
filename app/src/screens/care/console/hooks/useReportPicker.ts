import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { pickReport, type ReportFile } from '@/services/lab-console/pick-report';
import { useDevice } from '@/stores/device';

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
