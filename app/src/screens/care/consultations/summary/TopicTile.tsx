import { cn } from 'heroui-native';
import Check from 'lucide-react-native/icons/check';

import { useScaledWidth } from '@/components/hooks/useScaledWidth';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { SummaryTopic } from '@/lib/consultations/summary';

import { TOPICS } from './topics';

// At the default text size, two tiles share a row from 320 points of screen width.
const MIN_TILE_WIDTH = 136;

interface TopicTileProps {
  topic: SummaryTopic;
  isSelected: boolean;
  onPress: () => void;
}

export function TopicTile({ topic, isSelected, onPress }: TopicTileProps) {
  const minWidth = useScaledWidth(MIN_TILE_WIDTH);
  const { title, icon, color } = TOPICS[topic];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      className={cn(
        'grow basis-[40%] flex-row items-center gap-1.5 rounded-3xl border-[1.5px] bg-surface px-2.5 py-3.5',
        isSelected ? 'border-accent' : 'border-transparent',
      )}
      style={{ minWidth }}
    >
      <IconBadge icon={icon} color={color} isSolid={isSelected} />
      <Text variant="label" className="grow">
        {title}
      </Text>
      {isSelected && <Icon icon={Check} color="accent" size={16} />}
    </Touchable>
  );
}
