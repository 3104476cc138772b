import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageLayout } from '@/layouts/Page.layout';

/** One card in the middle of the screen. */
export function StatusPage({ children }: { children: ReactNode }) {
  return (
    <PageLayout>
      <View className="flex-1 justify-center gap-3 pt-4">{children}</View>
    </PageLayout>
  );
}
