import TestTubes from 'lucide-react-native/icons/test-tubes';

import { IntroCard } from '@/components/IntroCard';

export function LabSection() {
  return (
    <IntroCard
      icon={TestTubes}
      color="calm"
      title="Lab tests at home"
      message="Choose your tests and a time. The lab collects the sample, and your report arrives here."
    />
  );
}
