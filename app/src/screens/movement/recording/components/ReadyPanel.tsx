import CirclePause from 'lucide-react-native/icons/circle-pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Text } from '@/components/Text';
import { useProfile } from '@/stores/profile';

import { useMovementSettings, useUpdateMovementSettings } from '../../hooks/useMovementSettings';

export function ReadyPanel({ hasSignal, onStart }: { hasSignal: boolean; onStart: () => void }) {
  const { units } = useProfile();
  const settings = useMovementSettings();
  const updateSettings = useUpdateMovementSettings();
  return (
    <>
      <View className="gap-0.5">
        <Text variant="section" role="heading">
          {hasSignal ? 'Ready when you are' : 'Finding your position'}
        </Text>
        <Text className="text-muted">
          {hasSignal
            ? 'You can lock your phone once you start.'
            : 'It is quickest outdoors, under open sky.'}
        </Text>
      </View>
      <View>
        <SwitchRow
          icon={CirclePause}
          color="movement"
          title="Auto-pause"
          subtitle="Stop the clock while you stand still"
          isOn={settings.auto_pause}
          onChange={(isOn) => updateSettings({ auto_pause: isOn })}
        />
        <View className="h-px bg-separator" />
        <SwitchRow
          icon={Volume2}
          color="movement"
          title="Spoken splits"
          subtitle={`Hear your time every ${units === 'metric' ? 'kilometre' : 'mile'}`}
          isOn={settings.spoken_splits}
          onChange={(isOn) => updateSettings({ spoken_splits: isOn })}
        />
      </View>
      <Button
        icon={Play}
        variant={hasSignal ? 'primary' : 'secondary'}
        label={hasSignal ? 'Start run' : 'Start without GPS'}
        onPress={onStart}
      />
    </>
  );
}
