import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { useScaledWidth } from '@/components/hooks/useScaledWidth';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { useEnabledModules } from '@/modules';
import { useAppNavigation } from '@/navigation/hooks';

// The screen width that each column needs at the default text size.
const WIDTH_PER_COLUMN = 90;

export function AddSheet() {
  const navigation = useAppNavigation();
  const modules = useEnabledModules();
  const actions = modules.flatMap(({ addActions, color }) =>
    addActions.map((action) => ({ ...action, color })),
  );
  const columnCount = Math.floor(useWindowDimensions().width / useScaledWidth(WIDTH_PER_COLUMN));
  return (
    <SheetLayout title="Add to your day">
      {modules.map(({ id, AddCard }) => AddCard && <AddCard key={id} />)}
      {actions.length > 0 && (
        <View className="-mx-3 flex-row flex-wrap">
          {actions.map(({ label, icon, color, open }) => (
            <Touchable
              key={label}
              onPress={() => open(navigation)}
              className="items-center gap-1.5 px-1.5 py-2.5"
              style={{ width: `${Math.floor(100 / columnCount)}%` }}
            >
              <IconBadge icon={icon} color={color} size={56} />
              <Text className="text-center font-medium text-sm">{label}</Text>
            </Touchable>
          ))}
        </View>
      )}
      <Button
        isCompact
        variant="secondary"
        label="Choose what you track"
        onPress={() => navigation.replace('Modules')}
      />
    </SheetLayout>
  );
}
