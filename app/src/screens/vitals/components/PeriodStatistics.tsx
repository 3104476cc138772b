import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { useDisplayUnits } from '@/components/hooks/useVitalUnits';
import { Text } from '@/components/Text';
import { TrailingRow } from '@/components/TrailingRow';
import { formatCount } from '@/lib/numbers/format';
import { CONTEXTS_BY_TYPE, type VitalReading, type VitalType } from '@/lib/vitals/reading';
import { averageByContext, type ReadingSummary } from '@/lib/vitals/statistics';
import { formatDifference, formatValues } from '@/lib/vitals/units';

import { CONTEXT_LABELS } from '../vital-labels';

interface PeriodStatisticsProps {
  type: VitalType;
  readings: readonly VitalReading[];
  summary: ReadingSummary;
}

export function PeriodStatistics({ type, readings, summary }: PeriodStatisticsProps) {
  const unit = useDisplayUnits()[type];
  const contextAverages = averageByContext(readings, CONTEXTS_BY_TYPE[type]);
  const extremes = [
    { label: 'Lowest', reading: summary.lowest },
    { label: 'Highest', reading: summary.highest },
  ];
  return (
    <>
      <Card className="flex-row flex-wrap">
        {extremes.map(({ label, reading }) => (
          <Figure
            key={label}
            className="grow"
            value={formatValues(reading, unit)}
            unit={unit.label}
            caption={reading.source === 'camera' ? `${label} · estimate` : label}
          />
        ))}
        {type === 'weight' && (
          <Figure
            className="grow"
            value={formatDifference(summary.change, unit)}
            unit={unit.label}
            caption="Change"
          />
        )}
      </Card>
      {contextAverages.length > 1 && (
        <Card>
          <CardHeader title="Average by context" />
          {contextAverages.map(({ context, average }) => (
            <View key={context} accessible className="flex-row">
              <TrailingRow
                trailing={
                  <Text variant="heading" className="tabular-nums">
                    {formatValues(average, unit)} {unit.label}
                  </Text>
                }
              >
                <Text>{CONTEXT_LABELS[context]}</Text>
                <Text variant="caption">
                  {formatCount(average.readingCount, 'reading')}
                  {average.hasEstimate && ', includes estimates'}
                </Text>
              </TrailingRow>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
