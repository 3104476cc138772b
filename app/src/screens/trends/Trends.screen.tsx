import { TabLayout } from '@/layouts/Tab.layout';
import { useEnabledModules, useIsFirstUse } from '@/modules';

import { FirstTrendCard } from './components/FirstTrendCard';

export function TrendsScreen() {
  const modules = useEnabledModules();
  const isFirstUse = useIsFirstUse();
  return (
    <TabLayout overline="Your days over time" title="Trends">
      {isFirstUse && <FirstTrendCard />}
      {modules.map(({ id, TrendCards }) => (
        <TrendCards key={id} />
      ))}
    </TabLayout>
  );
}
