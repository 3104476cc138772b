import { cn } from 'heroui-native';
import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ListRow, ListRowContent, ROW_CLASS_NAME } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import type { Dose } from '@/lib/medications/doses';
import { useAppNavigation } from '@/navigation/hooks';

import { formatDoseTitle, STATUS_APPEARANCE } from '../dose-appearance';
import { useLogDose } from '../hooks/useDoses';

// In points at the default text size. A narrower screen shows the button under the name.
const MINIMUM_ROW_WIDTH = 340;

export function DoseRow({ dose }: { dose: Dose }) {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormat();
  const logDose = useLogDose();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MINIMUM_ROW_WIDTH;
  const { label, icon, color } = STATUS_APPEARANCE[dose.status];
  const content = {
    icon,
    color,
    title: formatDoseTitle(dose),
    subtitle: `${label} · ${formatTime(dose.time)}`,
  };
  const openDose = () => navigation.navigate('Dose', { doseId: dose.id, date: dose.date });
  if (dose.status !== 'due') return <ListRow {...content} onPress={openDose} />;
  return (
    <View className={isStacked ? 'pb-3' : 'flex-row items-center gap-2'}>
      <Touchable onPress={openDose} className={cn(ROW_CLASS_NAME, !isStacked && 'flex-1')}>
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
