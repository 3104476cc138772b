import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { useDisplayUnits } from '@/components/hooks/useVitalUnits';
import { ListRow } from '@/components/ListRow';
import { formatRelativeDate } from '@/lib/time/format';
import { getLocalTime } from '@/lib/time/local-time';
import { getReadingDate } from '@/lib/vitals/statistics';
import { formatValues } from '@/lib/vitals/units';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/clock';

import type { ReadingRecord } from '../hooks/useReadings';
import { CONTEXT_LABELS, TYPE_ICONS } from '../vital-labels';

interface ReadingRowProps {
  record: ReadingRecord;
  showsDate?: boolean;
}

export function ReadingRow({ record: { id, data }, showsDate = false }: ReadingRowProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatTime = useTimeFormat();
  const unit = useDisplayUnits()[data.type];
  const time = formatTime(getLocalTime(data.at, data.utc_offset_minutes));
  const when = showsDate ? `${formatRelativeDate(getReadingDate(data), today)}, ${time}` : time;
  const estimateLabel = data.source === 'camera' ? ' · estimate' : '';
  return (
    <ListRow
      icon={TYPE_ICONS[data.type]}
      color="vitals"
      title={`${formatValues(data, unit)} ${unit.label}${estimateLabel}`}
      subtitle={data.context ? `${when} · ${CONTEXT_LABELS[data.context]}` : when}
      onPress={() => navigation.navigate('VitalReading', { readingId: id })}
    />
  );
}
