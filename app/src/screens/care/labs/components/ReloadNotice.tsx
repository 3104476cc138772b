import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Notice } from '@/components/feedback/Notice';
import { hasErrorCode } from '@/services/api/errors';

/** Says that the bookings on screen may be out of date. Renders nothing without an `error`. */
export function ReloadNotice({ error, onReload }: { error: Error | null; onReload: () => void }) {
  if (!error) return null;
  const message = hasErrorCode(error, 'offline')
    ? "You're offline. Bookings need a connection."
    : "Bookings couldn't be updated. Tap to try again.";
  return <Notice icon={CloudOff} message={message} onPress={onReload} />;
}
