import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { createTagFormSchema, type TagFormValues } from '@/lib/mood/tag-form';
import { createTag, FALLBACK_TAG_ICON, type MoodTag } from '@/lib/mood/tags';

import { useMoodTags, useSaveTag } from './useMoodTags';

/** Edits `tag`, or adds one when it is undefined. */
export function useTagForm(tag: MoodTag | undefined, onSaved: (tag: MoodTag) => void) {
  const { tags } = useMoodTags();
  const saveTag = useSaveTag();
  const { control, formState, handleSubmit } = useForm<TagFormValues>({
    resolver: zodResolver(createTagFormSchema(tags.filter(({ key }) => key !== tag?.key))),
    defaultValues: { name: tag?.name ?? '', icon: tag?.icon ?? FALLBACK_TAG_ICON },
  });
  const submitTag = handleSubmit(({ name, icon }) => {
    const nextTag = tag ? { ...tag, name, icon } : createTag(tags, name, icon);
    if (saveTag(nextTag)) onSaved(nextTag);
  });
  return { control, isDirty: formState.isDirty, submitTag: () => void submitTag() };
}
