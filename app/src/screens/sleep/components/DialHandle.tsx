import { cn } from 'heroui-native';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/Icon';
import { type DialPoint, getDialTime } from '@/lib/sleep/dial';

const TOUCH_SIZE = 48;

interface DialHandleProps {
  icon: LucideIcon;
  point: DialPoint;
  /** Receives HH:mm while the handle is dragged. Without it the handle is only drawn. */
  onChange?: (time: string) => void;
}

/** One end of a SleepDial's arc. */
export function DialHandle({ icon, point, onChange }: DialHandleProps) {
  const [dragOrigin, setDragOrigin] = useState<DialPoint | null>(null);
  const pan = Gesture.Pan()
    .enabled(onChange !== undefined)
    .runOnJS(true)
    // The handle activates before the pan gesture of a sheet around it.
    .minDistance(1)
    .onBegin(() => setDragOrigin(point))
    .onFinalize(() => setDragOrigin(null))
    .onUpdate(({ translationX, translationY }) => {
      const { x, y } = dragOrigin ?? point;
      onChange?.(getDialTime({ x: x + translationX, y: y + translationY }));
    });
  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        className="absolute top-1/2 left-1/2 items-center justify-center"
        style={{
          width: TOUCH_SIZE,
          height: TOUCH_SIZE,
          marginLeft: point.x - TOUCH_SIZE / 2,
          marginTop: point.y - TOUCH_SIZE / 2,
        }}
      >
        <View
          className={cn(
            'size-6.5 items-center justify-center rounded-full',
            onChange ? 'bg-surface' : 'bg-sleep',
          )}
        >
          <Icon icon={icon} color={onChange ? 'sleep' : 'surface'} size={17} />
        </View>
      </View>
    </GestureDetector>
  );
}
