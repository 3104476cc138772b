import Armchair from 'lucide-react-native/icons/armchair';
import Pointer from 'lucide-react-native/icons/pointer';
import Timer from 'lucide-react-native/icons/timer';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { SCAN_DURATION_SECONDS } from '@/device/pulse-camera';
import { StackLayout } from '@/layouts/Stack.layout';

import { FingertipIllustration } from './FingertipIllustration';

export function ScanInstructions({ onStart }: { onStart: () => void }) {
  return (
    <StackLayout title="Measure pulse" footer={<Button label="Start" onPress={onStart} />}>
      <Card glow={{ color: 'vitals', origin: 'top' }} className="pb-0">
        <FingertipIllustration />
      </Card>
      <ListGroup>
        <ListRow
          icon={Armchair}
          color="vitals"
          title="Sit and rest your hand"
          subtitle="Warm fingers read best"
        />
        <ListRow
          icon={Pointer}
          color="vitals"
          title="Cover the camera and flash"
          subtitle="One fingertip on the back, lightly"
        />
        <ListRow
          icon={Timer}
          color="vitals"
          title={`Keep still for ${SCAN_DURATION_SECONDS} seconds`}
          subtitle="Stop if the flash feels hot"
        />
      </ListGroup>
      <Text variant="caption" className="px-4 text-center">
        You get a wellness estimate, not a medical measurement. The recording never leaves your
        phone, and is deleted straight away.
      </Text>
    </StackLayout>
  );
}
