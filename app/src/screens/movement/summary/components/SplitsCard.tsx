import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { MeterRow } from '@/components/charts/MeterRow';
import { Text } from '@/components/Text';
import type { PaceFormat } from '@/lib/movement/format';
import { formatDistance, getDistanceUnitLabel } from '@/lib/run/format';
import type { Split } from '@/lib/run/splits';
import { useProfile } from '@/stores/profile';

const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 50;
// Paces differ by a few percent, which bars in proportion to speed would not show.
const BAR_LENGTH_EXPONENT = 3;
const MIN_BAR_FRACTION = 0.06;

/** Renders nothing for a route that is shorter than one split. */
export function SplitsCard({ splits, paceFormat }: { splits: Split[]; paceFormat: PaceFormat }) {
  const { units } = useProfile();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const wholeSplits = splits.filter(({ isPartial }) => !isPartial);
  if (wholeSplits.length === 0) return null;
  const fastestPace = Math.min(...wholeSplits.map(({ pace }) => pace ?? Infinity));
  const hiddenCount = splits.length - visibleCount;
  const getBarFraction = (pace: number | null) =>
    Math.max(MIN_BAR_FRACTION, pace ? (fastestPace / pace) ** BAR_LENGTH_EXPONENT : 0);
  return (
    <Card>
      <CardHeader
        title="Splits"
        trailing={<Text variant="caption">{`${paceFormat.label} ${paceFormat.unit}`}</Text>}
      />
      <View className="gap-2">
        {splits.slice(0, visibleCount).map(({ pace, isPartial, distanceMeters }, index) => (
          <MeterRow
            key={index}
            label={
              isPartial
                ? formatDistance(distanceMeters, units)
                : `${index + 1} ${getDistanceUnitLabel(units)}`
            }
            labelClassName="w-[21%]"
            valueLabel={paceFormat.formatPace(pace)}
            fraction={getBarFraction(pace)}
            color="movement"
            isDimmed={
              isPartial || paceFormat.formatPace(pace) !== paceFormat.formatPace(fastestPace)
            }
          />
        ))}
      </View>
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="secondary"
          label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
