import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { getDistanceUnitLabel } from '@/lib/run/format';
import { useProfile } from '@/stores/profile';

import type { RunReadout } from '../hooks/useRunReadout';

export const NO_PACE = '-:--';

export function RunFigures({ readout }: { readout: RunReadout }) {
  const { units } = useProfile();
  const unitLabel = getDistanceUnitLabel(units);
  const unitName = units === 'metric' ? 'kilometre' : 'mile';
  const describePace = (pace: string | null) => (pace ? `${pace} per ${unitName}` : 'none');
  return (
    <>
      <View
        accessible
        role="group"
        aria-label={`Distance: ${readout.distance} ${unitName}s`}
        className="items-center"
      >
        <Text
          allowFontScaling={false}
          className={cn(
            'font-bold text-7xl tracking-tight tabular-nums',
            readout.status !== 'recording' && 'text-muted',
          )}
        >
          {readout.distance}
        </Text>
        <Text className="-mt-1.5 text-muted">{unitName}s</Text>
      </View>
      <View className="flex-row flex-wrap gap-y-2">
        <SmallFigure value={readout.time} caption="Time" label={`Time: ${readout.time}`} />
        <SmallFigure
          value={readout.averagePace ?? NO_PACE}
          caption={`Avg /${unitLabel}`}
          label={`Average pace: ${describePace(readout.averagePace)}`}
        />
        <SmallFigure
          value={readout.currentPace ?? NO_PACE}
          caption={`Now /${unitLabel}`}
          label={`Current pace: ${describePace(readout.currentPace)}`}
        />
      </View>
    </>
  );
}

function SmallFigure({ value, caption, label }: { value: string; caption: string; label: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className="min-w-[33%] grow items-center px-1.5"
    >
      <Text variant="figure">{value}</Text>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}
