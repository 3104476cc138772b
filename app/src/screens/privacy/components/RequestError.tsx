import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Notice } from '@/components/feedback/Notice';
import { getErrorMessage } from '@/services/api/error-messages';

export function RequestError({ error }: { error: Error | null }) {
  return error && <Notice icon={CircleAlert} color="danger" message={getErrorMessage(error)} />;
}
