import { TabLayout } from '@/layouts/Tab.layout';

import { ConsultationSection } from './consultations/components/ConsultationSection';
import { LabSection } from './labs/components/LabSection';

export function CareScreen() {
  return (
    <TabLayout overline="Tests and guidance" title="Care">
      <LabSection />
      <ConsultationSection />
    </TabLayout>
  );
}
