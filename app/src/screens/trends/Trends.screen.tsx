import { TabLayout } from '@/layouts/Tab.layout';
import { useEnabledModules } from '@/modules';

export function TrendsScreen() {
  const modules = useEnabledModules();
  return (
    <TabLayout overline="Your days over time" title="Trends">
      {modules.map(({ id, TrendCards }) => (
        <TrendCards key={id} />
      ))}
    </TabLayout>
  );
}
