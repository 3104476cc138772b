import { Headline } from '@/components/Headline';
import { SlotPicker } from '@/components/labs/SlotPicker';
import { useAppNavigation } from '@/navigation/hooks';

import { FlowLayout } from './components/FlowLayout';
import { PreparationCard } from './components/PreparationCard';
import { SlotFooter } from './components/SlotFooter';
import { useBookingDraft } from './hooks/useBookingDraft';
import { useTestSelection } from './hooks/useTestSelection';

export function BookingSlotScreen() {
  const navigation = useAppNavigation();
  const { draft, updateDraft } = useBookingDraft();
  const { tests } = useTestSelection();
  return (
    <FlowLayout
      step="slot"
      footer={
        <SlotFooter
          slot={draft.slot}
          label="Review booking"
          onConfirm={() => navigation.navigate('BookingReview')}
        />
      }
    >
      <Headline title="Pick a time" subtitle="When should the lab come?" />
      <SlotPicker value={draft.slot} onChange={(slot) => updateDraft({ slot })} />
      {tests.some(({ prep }) => prep) && <PreparationCard tests={tests} />}
    </FlowLayout>
  );
}
