import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Pill from 'lucide-react-native/icons/pill';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ListRow, ListRowContent, ROW_CLASS_NAME } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import type { Dose } from '@/lib/medications/doses';
import { useAppNavigation } from '@/navigation/hooks';

import { DOSE_STATUS_LABELS, formatDoseTitle } from '../dose-text';
import { useLogDose } from '../hooks/useDoses';

const STATUS_BADGES = {
  upcoming: { icon: Pill, color: 'medications' },
  due: { icon: Pill, color: 'medications' },
  taken: { icon: Check, color: 'accent' },
  skipped: { icon: SkipForward, color: 'muted' },
  missed: { icon: ClockAlert, color: 'mood' },
} as const;

export function DoseRow({ dose }: { dose: Dose }) {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const logDose = useLogDose();
  const content = {
    ...STATUS_BADGES[dose.status],
    title: formatDoseTitle(dose),
    subtitle: `${DOSE_STATUS_LABELS[dose.status]} · ${formatTime(dose.time)}`,
  };
  const openDose = () => navigation.navigate('Dose', { doseId: dose.id, date: dose.date });
  if (dose.status !== 'due') return <ListRow {...content} onPress={openDose} />;
  return (
    <View className="flex-row items-center gap-2">
      <Touchable onPress={openDose} className={`${ROW_CLASS_NAME} flex-1`}>
        <ListRowContent {...content} />
      </Touchable>
      <Button
        isCompact
        icon={Check}
        label="Taken"
        accessibilityLabel={`Mark ${dose.name} as taken`}
        onPress={() => logDose(dose, 'taken')}
      />
    </View>
  );
}
