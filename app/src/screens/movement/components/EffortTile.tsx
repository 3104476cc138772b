import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Figure } from '@/components/Figure';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTimerDuration } from '@/lib/time/format';

import { RecordMark } from './RecordMark';

const TILE_CLASS_NAME = 'min-w-[48%] grow rounded-2xl bg-inset px-3.5 py-3';

interface EffortTileProps {
  label: string;
  /** Null for a distance that has not been run. */
  seconds: number | null;
  caption: string;
  isRecord?: boolean;
  onPress?: () => void;
}

/** The time over one distance. A wrapping row holds two tiles, or one with large text. */
export function EffortTile({ label, seconds, caption, isRecord, onPress }: EffortTileProps) {
  const content = (
    <>
      <View className="flex-row items-center justify-between gap-2">
        <Text className={cn('shrink font-semibold text-sm', seconds === null && 'text-muted')}>
          {label}
        </Text>
        {isRecord && <RecordMark />}
      </View>
      <Figure value={seconds === null ? '–' : formatTimerDuration(seconds)} caption={caption} />
    </>
  );
  return onPress ? (
    <Touchable className={TILE_CLASS_NAME} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={TILE_CLASS_NAME}>
      {content}
    </View>
  );
}
