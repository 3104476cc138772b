import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Glow } from '@/components/Glow';

const RING_SIZE = 248;
export const PICTURE_SIZE = 204;

/** A round picture of `children` inside a ring. `progress` is from 0 to 1. */
export function ScanRing({ progress, children }: { progress: number; children: ReactNode }) {
  return (
    <View className="size-80 items-center justify-center">
      <Glow color="vitals" origin="center" />
      <ProgressRing progress={progress} color="vitals" size={RING_SIZE} strokeWidth={10}>
        <View
          className="items-center justify-center overflow-hidden rounded-full bg-surface"
          style={{ width: PICTURE_SIZE, height: PICTURE_SIZE }}
        >
          {children}
        </View>
      </ProgressRing>
    </View>
  );
}
