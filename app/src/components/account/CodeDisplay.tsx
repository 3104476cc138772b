import { View } from 'react-native';

import { Text } from '../Text';

/** A code to copy by eye, two groups to a line. A screen reader spells it out. */
export function CodeDisplay({ label, groups }: { label: string; groups: string[] }) {
  const spelledCode = groups.map((group) => Array.from(group).join(' ')).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${spelledCode}`}
      className="flex-row flex-wrap gap-2"
    >
      {groups.map((group, index) => (
        <View key={index} className="min-w-2/5 grow basis-0 rounded-2xl bg-inset py-3.5">
          <Text
            variant="figure"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-center text-[22px] tracking-[2px]"
          >
            {group}
          </Text>
        </View>
      ))}
    </View>
  );
}
