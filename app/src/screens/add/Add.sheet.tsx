import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { ColorName } from '@/components/theme/colors';
import { Touchable } from '@/components/Touchable';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { type AddAction, useEnabledModules } from '@/modules';
import { useAppNavigation } from '@/navigation/hooks';

const WIDTH_CLASS_NAMES = ['w-full', 'w-1/2', 'w-1/3'];
const COLUMN_COUNT = WIDTH_CLASS_NAMES.length;

export function AddSheet() {
  const navigation = useAppNavigation();
  const actions = useEnabledModules().flatMap(({ addActions, color }) =>
    addActions.map((action) => ({ action, color })),
  );
  // The first actions share a wide row, so that the grid below it has no gap.
  const wideCount = actions.length % COLUMN_COUNT;
  return (
    <SheetLayout title="Add to your day">
      <View className="-m-1 flex-row flex-wrap">
        {actions.map(({ action, color }, index) => (
          <ActionButton
            key={action.label}
            action={action}
            color={color}
            rowLength={index < wideCount ? wideCount : COLUMN_COUNT}
          />
        ))}
      </View>
      <Button
        isCompact
        variant="plain"
        label="Choose what you track"
        onPress={() => navigation.replace('Modules')}
      />
    </SheetLayout>
  );
}

interface ActionButtonProps {
  action: AddAction;
  color: ColorName;
  /** The number of buttons in this one's row. */
  rowLength: number;
}

function ActionButton({ action, color, rowLength }: ActionButtonProps) {
  const navigation = useAppNavigation();
  const isWide = rowLength < COLUMN_COUNT;
  return (
    <View className={cn('p-1', WIDTH_CLASS_NAMES[rowLength - 1])}>
      <Touchable
        onPress={() => action.open(navigation)}
        className={cn(
          'grow items-center rounded-3xl bg-inset py-4',
          isWide ? 'flex-row justify-center gap-3 px-3' : 'gap-2 px-1',
        )}
      >
        <IconBadge icon={action.icon} color={color} size={44} isSolid={isWide} />
        <Text
          maxFontSizeMultiplier={1.4}
          className={cn('shrink text-center font-semibold', !isWide && 'text-sm')}
        >
          {action.label}
        </Text>
      </Touchable>
    </View>
  );
}
