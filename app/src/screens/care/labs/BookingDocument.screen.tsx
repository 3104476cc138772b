import { useRouteParameters } from '@/navigation/hooks';

import { RemotePdfLayout } from './components/RemotePdfLayout';

const TITLES = { receipt: 'Receipt', report: 'Lab report' };

export function BookingDocumentScreen() {
  const { bookingId, kind, date } = useRouteParameters<'BookingDocument'>();
  return (
    <RemotePdfLayout
      canShare
      title={TITLES[kind]}
      path={`/bookings/${bookingId}/${kind}`}
      fileName={`dayleaf-${kind}-${date}.pdf`}
      note="Not kept on this phone"
    />
  );
}
