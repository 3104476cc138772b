import Archive from 'lucide-react-native/icons/archive';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import type { MoodTag } from '@/lib/mood/tags';
import { useRouteParameters } from '@/navigation/hooks';

import { TagFields } from './components/tags/TagFields';
import { useMoodTags, useSaveTag } from './hooks/useMoodTags';
import { useTagForm } from './hooks/useTagForm';

export function MoodTagFormSheet() {
  const { tagKey } = useRouteParameters<'MoodTagForm'>();
  const { getTag } = useMoodTags();
  const tag = tagKey === undefined ? undefined : getTag(tagKey);
  const saveTag = useSaveTag();
  const closeForm = useCloseForm();
  const { control, isDirty, submitTag } = useTagForm(tag, closeForm);

  function archiveTag(activeTag: MoodTag) {
    if (saveTag({ ...activeTag, is_archived: true }, 'Tag archived')) closeForm();
  }

  return (
    <SheetLayout
      title={tag ? 'Edit tag' : 'New tag'}
      hasUnsavedChanges={isDirty}
      action={
        tag?.is_archived === false && (
          <IconButton icon={Archive} label="Archive tag" onPress={() => archiveTag(tag)} />
        )
      }
      footer={<Button label="Save tag" onPress={submitTag} />}
    >
      <TagFields control={control} onSubmit={submitTag} />
      {tag && <Text variant="caption">A new name or icon shows on past check-ins too.</Text>}
    </SheetLayout>
  );
}
