import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IntroCard } from '@/components/IntroCard';
import { ListRowContent } from '@/components/ListRow';
import { StackLayout } from '@/layouts/Stack.layout';
import { VITAL_TYPES } from '@/lib/vitals/reading';
import { useAppNavigation } from '@/navigation/hooks';
import { useHasRecords } from '@/stores/records';

import { RecentReadings } from './components/RecentReadings';
import { TypeCard } from './components/TypeCard';

export function VitalsScreen() {
  const navigation = useAppNavigation();
  const hasReadings = useHasRecords(['vital_reading']);
  return (
    <StackLayout
      title="Vitals"
      footer={
        <Button
          icon={Plus}
          label="Add a reading"
          onPress={() => navigation.navigate('VitalReading', {})}
        />
      }
    >
      {!hasReadings && (
        <IntroCard
          icon={HeartPulse}
          color="vitals"
          title="Your numbers, over time"
          message="Log the ones that matter to you. Dayleaf charts them and never judges them."
        />
      )}
      {VITAL_TYPES.map((type) => (
        <TypeCard key={type} type={type} />
      ))}
      <Card
        glow={hasReadings ? { color: 'vitals' } : undefined}
        className="flex-row items-center"
        onPress={() => navigation.navigate('PulseScan')}
      >
        <ListRowContent
          icon={Camera}
          color="vitals"
          title="Measure with camera"
          subtitle="A heart rate estimate from your fingertip"
          trailing={<Icon icon={ChevronRight} color="muted" size={18} />}
        />
      </Card>
      <RecentReadings />
    </StackLayout>
  );
}
