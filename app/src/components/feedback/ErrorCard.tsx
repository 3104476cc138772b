import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getErrorMessage } from '@/services/api/error-messages';
import { hasErrorCode } from '@/services/api/errors';

import { StateCard } from './StateCard';

/** A failed or offline request, with its cause and a retry. */
export function ErrorCard({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const action = { label: 'Try again', onPress: onRetry };
  if (hasErrorCode(error, 'offline')) {
    return (
      <StateCard
        icon={CloudOff}
        color="muted"
        title="You're offline"
        message="This needs a connection. Reconnect, then try again."
        action={action}
      />
    );
  }
  return (
    <StateCard
      icon={TriangleAlert}
      color="danger"
      title="That didn't load"
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
