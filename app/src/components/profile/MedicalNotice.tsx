import HeartHandshake from 'lucide-react-native/icons/heart-handshake';

import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { Text } from '../Text';

export function MedicalNotice() {
  return (
    <Card glow={{ color: 'calm' }} className="gap-2">
      <IconBadge icon={HeartHandshake} color="calm" size={44} isSolid />
      <Text variant="section" role="heading" className="mt-1">
        Dayleaf is not a medical device
      </Text>
      <Text className="text-muted">
        It helps you notice how you are doing. It does not diagnose, treat or cure anything, and its
        readings and patterns are estimates. Talk to a health professional about any concern. In an
        emergency, call your local emergency number.
      </Text>
    </Card>
  );
}
