import { useRouteParameters } from '@/navigation/hooks';

import { RemotePdfLayout } from '../labs/components/RemotePdfLayout';

/** Lets an operator compare the stored PDF with its booking. Each opening adds an access record. */
export function UploadedReportScreen() {
  const { booking } = useRouteParameters<'UploadedReport'>();
  return (
    <RemotePdfLayout
      canShare={false}
      title="Uploaded report"
      path={`/lab-console/bookings/${booking.id}/report`}
      fileName="dayleaf-report.pdf"
      note={`For ${booking.contact.name}`}
    />
  );
}
