import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Notice } from '@/components/feedback/Notice';

export function WriteFailureNotice() {
  return (
    <Notice
      icon={CircleAlert}
      color="danger"
      message="Your run is safe only while Dayleaf stays open. Free up some space on this phone before you finish."
    />
  );
}
