import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { Notice } from '@/components/feedback/Notice';
import { MoodPromptCard } from '@/components/mood/MoodPromptCard';
import { useAppNavigation } from '@/navigation/hooks';
import { NEW_ENTRY_DRAFT_KEY } from '@/services/mood/check-in-drafts';
import { useUnsavedDraftKey } from '@/stores/check-in-drafts';

export function MoodTodayCard({ isFirstUse }: { isFirstUse: boolean }) {
  const navigation = useAppNavigation();
  return (
    <>
      {!isFirstUse && (
        <MoodPromptCard
          question="How are you feeling?"
          onSelect={(score) => navigation.navigate('CheckIn', { score })}
        />
      )}
      <DraftNotice />
    </>
  );
}

function DraftNotice() {
  const navigation = useAppNavigation();
  const draftKey = useUnsavedDraftKey();
  if (draftKey === undefined) return null;
  const entryId = draftKey === NEW_ENTRY_DRAFT_KEY ? undefined : draftKey;
  return (
    <Notice
      icon={NotebookPen}
      color="mood"
      message="Continue your unsaved note"
      onPress={() => navigation.navigate('CheckIn', { entryId })}
    />
  );
}
