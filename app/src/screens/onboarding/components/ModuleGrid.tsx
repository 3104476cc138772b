import { cn } from 'heroui-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { useScaledWidth } from '@/components/hooks/useScaledWidth';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { toggleItem } from '@/lib/lists/toggle-item';
import { type TrackingModule, useModules } from '@/modules';

const MIN_TILE_WIDTH = 86;

interface ModuleGridProps {
  enabledIds: string[];
  onChange: (enabledIds: string[]) => void;
}

/** One tile per module, so that every choice is visible without scrolling. */
export function ModuleGrid({ enabledIds, onChange }: ModuleGridProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {useModules().map((module) => (
        <ModuleChoice
          key={module.id}
          module={module}
          isOn={enabledIds.includes(module.id)}
          onPress={() => onChange(toggleItem(enabledIds, module.id))}
        />
      ))}
    </View>
  );
}

interface ModuleChoiceProps {
  module: TrackingModule;
  isOn: boolean;
  onPress: () => void;
}

function ModuleChoice({ module, isOn, onPress }: ModuleChoiceProps) {
  const minWidth = useScaledWidth(MIN_TILE_WIDTH);
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityHint={module.description}
      className="min-h-34 grow basis-[30%] items-center gap-2.5 rounded-3xl bg-surface px-1 pt-8 pb-3"
      style={{ minWidth }}
      onPress={onPress}
    >
      <IconBadge icon={module.icon} color={module.color} size={48} isSolid={isOn} />
      <Text className={cn('text-center font-semibold text-sm', !isOn && 'text-muted')}>
        {module.title}
      </Text>
      <View
        className={cn(
          'absolute top-2.5 right-2.5 size-5 items-center justify-center rounded-full',
          isOn ? 'bg-accent' : 'border-[1.5px] border-muted',
        )}
      >
        {isOn && <Icon icon={Check} color="accent-foreground" size={13} />}
      </View>
    </Touchable>
  );
}
