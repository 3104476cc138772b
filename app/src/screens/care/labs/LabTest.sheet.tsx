import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { Figure } from '@/components/Figure';
import { InlineIcon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { formatMoney } from '@/lib/labs/money';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { useCatalogue } from '@/stores/lab';

import { useTestSelection } from './hooks/useTestSelection';

export function LabTestSheet() {
  const navigation = useAppNavigation();
  const { testId } = useRouteParameters<'LabTest'>();
  const selection = useTestSelection();
  const test = useCatalogue().data?.find(({ id }) => id === testId);
  if (!test) {
    return (
      <SheetLayout title="No longer offered">
        <Text className="text-muted">The lab has removed this test from its list.</Text>
      </SheetLayout>
    );
  }

  const includingPackage = selection.findPackage(test);
  const isSelected = selection.isSelected(test);
  const actionLabel = isSelected ? 'Remove from booking' : 'Add to booking';
  return (
    <SheetLayout
      title={test.name}
      footer={
        <Button
          variant={isSelected ? 'secondary' : 'primary'}
          label={includingPackage ? `Included in ${includingPackage.name}` : actionLabel}
          isDisabled={includingPackage !== undefined}
          onPress={() => {
            selection.toggleTest(test);
            navigation.goBack();
          }}
        />
      }
    >
      <View className="-mt-3 gap-1">
        <Figure value={formatMoney(test.price_minor, test.currency)} />
        {test.description ? <Text className="text-muted">{test.description}</Text> : null}
      </View>
      {test.contents.length > 0 && (
        <View className="gap-2">
          <Text variant="label" role="heading">
            {test.included_test_ids.length > 0 ? "What's included" : 'What it measures'}
          </Text>
          <View role="list" className="gap-2.5 rounded-2xl bg-inset p-3.5">
            {test.contents.map((name, index) => (
              <View key={index} role="listitem" className="flex-row items-center gap-2.5">
                <InlineIcon icon={Check} color="calm" size={18} />
                <Text className="flex-1 font-medium">{name}</Text>
              </View>
            ))}
          </View>
        </View>
      )}
      <View className="gap-2">
        <Text variant="label" role="heading">
          How to prepare
        </Text>
        <Notice icon={ClipboardList} color="calm" message={test.prep || 'No preparation needed.'} />
      </View>
    </SheetLayout>
  );
}
