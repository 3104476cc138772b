import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { getErrorMessage } from '@/services/api/error-messages';

import { Notice } from './Notice';

export function RequestError({ error }: { error: Error | null }) {
  return error && <Notice icon={CircleAlert} color="danger" message={getErrorMessage(error)} />;
}
