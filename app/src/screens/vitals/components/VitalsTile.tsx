import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { useDisplayUnits } from '@/components/hooks/useVitalUnits';
import { ModuleTile } from '@/components/ModuleTile';
import { getLocalTime } from '@/lib/time/local-time';
import type { VitalReading } from '@/lib/vitals/reading';
import { formatValues } from '@/lib/vitals/units';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';
import { useRecordsInRange } from '@/stores/records';

export function VitalsTile() {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatTime = useTimeFormat();
  const units = useDisplayUnits();
  const latest = useRecordsInRange('vital_reading', today, today).at(-1)?.data;

  function createFigure(reading: VitalReading) {
    const unit = units[reading.type];
    const value = formatValues(reading, unit);
    const time = formatTime(getLocalTime(reading.at, reading.utc_offset_minutes));
    return reading.source === 'camera'
      ? { value, unit: unit.label, caption: `estimate at ${time}` }
      : { value, caption: `${unit.label} at ${time}` };
  }

  return (
    <ModuleTile
      title="Vitals"
      icon={HeartPulse}
      color="vitals"
      onPress={() => navigation.navigate('Vitals')}
      emptyPrompt="Add a reading"
      figure={latest ? createFigure(latest) : null}
    />
  );
}
