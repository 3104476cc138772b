import Siren from 'lucide-react-native/icons/siren';

import { Notice } from '@/components/feedback/Notice';

export function EmergencyNote() {
  return (
    <Notice
      icon={Siren}
      color="mood"
      message="This is guidance, and not for emergencies. Replies can take a while. If you need urgent help, call your local emergency number."
    />
  );
}
