import { cn } from 'heroui-native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMoney } from '@/lib/labs/money';
import type { CatalogueTest } from '@/lib/labs/types';
import { formatCount } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';

import type { TestSelection } from '../hooks/useTestSelection';

export function TestRow({ test, selection }: { test: CatalogueTest; selection: TestSelection }) {
  const navigation = useAppNavigation();
  const isSelected = selection.isSelected(test);
  const includingPackage = selection.findPackage(test);
  const isIncluded = isSelected || includingPackage !== undefined;
  const notes = [
    test.included_test_ids.length > 0 && formatCount(test.included_test_ids.length, 'test'),
    test.prep && 'Needs preparation',
  ].filter(Boolean);
  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        accessibilityHint="Shows what it measures and how to prepare"
        onPress={() => navigation.navigate('LabTest', { testId: test.id })}
        className="flex-1 gap-0.5 py-3"
      >
        <Text variant="label">{test.name}</Text>
        {test.description ? (
          <Text variant="caption" numberOfLines={2}>
            {test.description}
          </Text>
        ) : null}
        <Text variant="caption" className="mt-0.5">
          <Text
            variant="label"
            className={cn('tabular-nums', includingPackage && 'text-accent text-sm')}
          >
            {includingPackage
              ? `Included in ${includingPackage.name}`
              : formatMoney(test.price_minor, test.currency)}
          </Text>
          {!includingPackage && notes.map((note) => ` · ${note}`).join('')}
        </Text>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={test.name}
        disabled={includingPackage !== undefined}
        onPress={() => selection.toggleTest(test)}
        className={cn(
          'size-11 items-center justify-center rounded-full',
          isIncluded ? 'bg-accent' : 'bg-inset',
        )}
      >
        <Icon
          icon={isIncluded ? Check : Plus}
          color={isIncluded ? 'accent-foreground' : 'accent'}
        />
      </Touchable>
    </View>
  );
}
