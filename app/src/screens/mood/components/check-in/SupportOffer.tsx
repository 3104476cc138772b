import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { Notice } from '@/components/feedback/Notice';
import { FieldError } from '@/components/forms/FieldError';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { useAppNavigation } from '@/navigation/hooks';
import type { HelpLine } from '@/services/config';
import { useDevice } from '@/stores/device';
import { useConfig } from '@/stores/services';

/** Follows a very low score. It records and sends nothing. */
export function SupportOffer() {
  const navigation = useAppNavigation();
  const closeForm = useCloseForm();
  const { helpLine } = useConfig();
  return (
    <SheetLayout
      title="That sounds hard"
      footer={<Button variant="secondary" label="Not now" onPress={closeForm} />}
    >
      <Text className="text-muted">
        Your check-in is saved. There is nothing you have to do, but one of these might help.
      </Text>
      <View>
        <ListRow
          icon={Wind}
          color="calm"
          title="Breathe for a minute"
          subtitle="A slow, guided rhythm"
          onPress={() => navigation.replace('Breathe')}
        />
        {helpLine && <HelpLineRow {...helpLine} />}
        <ListRow
          icon={HeartHandshake}
          color="mood"
          title="Reach out to someone you trust"
          subtitle="If you feel unsafe, call your local emergency number."
        />
      </View>
      <Notice icon={Lock} message="Nobody is notified. What you log stays private." />
    </SheetLayout>
  );
}

function HelpLineRow({ name, phoneNumber }: HelpLine) {
  const { links } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  const url = `tel:${phoneNumber.replace(/[ -]/g, '')}`;
  return (
    <>
      <ListRow
        icon={Phone}
        title={`Call ${name}`}
        subtitle={phoneNumber}
        onPress={() => links.openUrl(url).catch(() => setHasFailed(true))}
      />
      {hasFailed && (
        <FieldError message={`This device can't make calls. Dial ${phoneNumber} on a phone.`} />
      )}
    </>
  );
}
