import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { ColorName } from '@/components/theme/colors';

export interface TimelineStep {
  icon: LucideIcon;
  color: ColorName;
  isSolid?: boolean;
  title: string;
  detail: string;
  trailing?: ReactNode;
}

/** Steps that happen in order, joined by a line. */
export function StepTimeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <Card className="gap-0">
      {steps.map(({ title, detail, trailing, ...badgeProps }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={title} className="flex-row gap-3">
            <View className="items-center">
              <IconBadge {...badgeProps} />
              {!isLast && <View className="my-1 min-h-3 w-0.5 flex-1 rounded-full bg-separator" />}
            </View>
            <View className={isLast ? 'flex-1' : 'flex-1 pb-5'}>
              <Text variant="label">{title}</Text>
              <Text variant="caption">{detail}</Text>
            </View>
            {trailing ? <View className="h-9 justify-center">{trailing}</View> : null}
          </View>
        );
      })}
    </Card>
  );
}
