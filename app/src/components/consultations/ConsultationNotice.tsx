import { useIsFocused } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { useAppNavigation } from '@/navigation/hooks';
import { useDeviceNotices } from '@/stores/account-devices';

import { Notice } from '../feedback/Notice';

const NOTICES = {
  consultation_message: { icon: MessageCircle, message: 'You have a new message.' },
  consultation_closed: { icon: Lock, message: 'A conversation was closed.' },
};

/** The newest unread notice of `kind`. It names nobody, and opening its thread removes it. */
export function ConsultationNotice({ kind }: { kind: keyof typeof NOTICES }) {
  const navigation = useAppNavigation();
  const { data } = useDeviceNotices(useIsFocused());
  const notice = data?.updates.find((update) => update.kind === kind);
  if (!notice) return null;
  return (
    <Notice
      {...NOTICES[kind]}
      color="accent"
      onPress={() => navigation.navigate('Chat', { consultationId: notice.resource_id })}
    />
  );
}
