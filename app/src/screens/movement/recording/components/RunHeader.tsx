import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import type { GpsStrength } from '@/lib/run/fix';
import { useAppNavigation } from '@/navigation/hooks';

import { useMovementSettings, useUpdateMovementSettings } from '../../hooks/useMovementSettings';
import { GpsPill } from './GpsPill';

const TOP_MARGIN = 12;

export function RunHeader({ strength, hasRun }: { strength: GpsStrength; hasRun: boolean }) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isSpeaking = useMovementSettings().spoken_splits;
  const updateSettings = useUpdateMovementSettings();
  return (
    <View
      className="absolute inset-x-4 z-10 flex-row items-center justify-between gap-2"
      style={{ top: insets.top + TOP_MARGIN }}
    >
      <IconButton
        icon={ChevronDown}
        label={hasRun ? 'Minimise run' : 'Close'}
        onPress={() => navigation.goBack()}
      />
      <GpsPill strength={strength} />
      {hasRun ? (
        <IconButton
          icon={isSpeaking ? Volume2 : VolumeX}
          label={`Turn ${isSpeaking ? 'off' : 'on'} spoken splits`}
          onPress={() => updateSettings({ spoken_splits: !isSpeaking })}
        />
      ) : (
        <View className="size-11" />
      )}
    </View>
  );
}
