import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { useEnabledModules } from '@/modules';
import { useAppNavigation } from '@/navigation/hooks';

export function AddSheet() {
  const navigation = useAppNavigation();
  const actions = useEnabledModules().flatMap(({ addActions, color }) =>
    addActions.map((action) => ({ ...action, color })),
  );
  return (
    <SheetLayout title="Add to your day">
      <View className="-m-1 flex-row flex-wrap">
        {actions.map(({ label, icon, color, open }) => (
          <View key={label} className="w-1/3 p-1">
            <Touchable
              onPress={() => open(navigation)}
              className="grow items-center gap-2 rounded-3xl bg-inset px-1 py-4"
            >
              <IconBadge icon={icon} color={color} size={44} />
              <Text maxFontSizeMultiplier={1.4} className="text-center font-semibold text-sm">
                {label}
              </Text>
            </Touchable>
          </View>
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
