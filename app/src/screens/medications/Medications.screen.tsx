import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { StateCard } from '@/components/feedback/StateCard';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { computeAdherence } from '@/lib/medications/doses';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';

import { AdherenceChart, useAdherenceDoses } from './components/AdherenceChart';
import { DoseRow } from './components/DoseRow';
import { MedicationList } from './components/MedicationList';
import { useDoses, useTodayDoses } from './hooks/useDoses';

export function MedicationsScreen() {
  const navigation = useAppNavigation();
  const medications = useAllRecords('medication');
  const adherenceDoses = useAdherenceDoses();
  const addAction = {
    icon: Plus,
    label: 'Add a medication',
    onPress: () => navigation.navigate('Medication', {}),
  };

  if (medications.length === 0) {
    return (
      <StackLayout title="Medications">
        <StateCard
          icon={Pill}
          color="medications"
          title="Keep track of every dose"
          message="Add a medicine or supplement with its times, then mark each dose as you take it."
          action={addAction}
        />
      </StackLayout>
    );
  }
  return (
    <StackLayout title="Medications">
      <TodayDoses />
      <Button {...addAction} />
      <SectionHeader
        title="Last 30 days"
        action={{ label: 'History', onPress: () => navigation.navigate('DoseHistory') }}
      />
      <Card>
        {adherenceDoses ? (
          <AdherenceChart doses={adherenceDoses} />
        ) : (
          <Text className="text-muted">Doses appear here once you mark them.</Text>
        )}
      </Card>
      <SectionHeader title="Your medications" />
      <MedicationList medications={medications} />
      <Text variant="caption" className="px-4">
        Dayleaf doesn&apos;t check doses or interactions. Follow your prescriber&apos;s advice.
      </Text>
    </StackLayout>
  );
}

function TodayDoses() {
  const today = useToday();
  const doses = useDoses(today, today);
  const listedDoses = useTodayDoses();
  const { taken } = computeAdherence(doses);
  return (
    <>
      <Card glow={{ color: 'medications' }} className="flex-row items-center gap-4">
        <ProgressRing
          color="medications"
          progress={doses.length > 0 ? taken / doses.length : 0}
          size={80}
          strokeWidth={9}
        >
          <View>
            <Icon icon={Pill} color="medications" size={26} />
          </View>
        </ProgressRing>
        {doses.length > 0 ? (
          <Figure value={String(taken)} unit={`of ${doses.length}`} caption="Doses taken today" />
        ) : (
          <Text variant="heading">No doses today</Text>
        )}
      </Card>
      {listedDoses.length > 0 && (
        <ListGroup>
          {listedDoses.map((dose) => (
            <DoseRow key={dose.id} dose={dose} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
