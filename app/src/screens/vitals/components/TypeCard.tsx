import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { useDisplayUnits } from '@/components/hooks/useVitalUnits';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { TrailingRow } from '@/components/TrailingRow';
import { formatRelativeDate } from '@/lib/time/format';
import type { VitalType } from '@/lib/vitals/reading';
import { getReadingDate } from '@/lib/vitals/statistics';
import { formatValues } from '@/lib/vitals/units';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import { PERIODS, useReadingsInPeriod } from '../hooks/useReadings';
import { TYPE_ICONS, TYPE_LABELS } from '../vital-labels';
import { Sparkline } from './Sparkline';

const SPARKLINE_READING_COUNT = 10;

/** The latest reading of `type` within the last year. Opens the type's screen. */
export function TypeCard({ type }: { type: VitalType }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const unit = useDisplayUnits()[type];
  const readings = useReadingsInPeriod(PERIODS.year, type).slice(-SPARKLINE_READING_COUNT);
  const latest = readings.at(-1);
  const dateText = latest ? formatRelativeDate(getReadingDate(latest), today) : 'Add a reading';
  return (
    <Card className="gap-2" onPress={() => navigation.navigate('VitalType', { type })}>
      <View className="flex-row items-center gap-2.5">
        <IconBadge icon={TYPE_ICONS[type]} color="vitals" />
        <TrailingRow trailing={<Text variant="caption">{dateText}</Text>}>
          <Text variant="label">{TYPE_LABELS[type]}</Text>
        </TrailingRow>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </View>
      {latest && (
        <View className="flex-row items-end justify-between gap-3">
          <Figure
            value={formatValues(latest, unit)}
            unit={latest.source === 'camera' ? `${unit.label} · estimate` : unit.label}
          />
          {readings.length > 1 && <Sparkline values={readings.map(({ value1 }) => value1)} />}
        </View>
      )}
    </Card>
  );
}
