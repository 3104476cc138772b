import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { View } from 'react-native';

import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

const STEPS = [
  { icon: ListChecks, label: 'You choose tests and a time' },
  { icon: House, label: 'The lab visits for a sample' },
  { icon: FileText, label: 'Your report arrives here' },
];

/** How a home test works: three columns, or three rows with large text. */
export function BookingSteps() {
  if (useIsLargeText()) {
    return STEPS.map(({ icon, label }) => (
      <ListRow key={label} icon={icon} color="calm" title={label} />
    ));
  }
  return (
    <View className="flex-row py-2">
      {STEPS.map(({ icon, label }, index) => (
        <View key={label} className="flex-1 items-center gap-2">
          <View className="flex-row items-center gap-2 self-stretch">
            <Connector isVisible={index > 0} />
            <IconBadge icon={icon} color="calm" size={48} />
            <Connector isVisible={index < STEPS.length - 1} />
          </View>
          <Text variant="caption" className="max-w-27 px-1 text-center font-medium text-foreground">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Connector({ isVisible }: { isVisible: boolean }) {
  return <View className={isVisible ? 'h-0.5 flex-1 bg-calm opacity-25' : 'flex-1'} />;
}
