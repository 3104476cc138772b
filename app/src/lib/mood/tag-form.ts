import { z } from 'zod';

import { createTextSchema } from '../forms/schemas';
import { MOOD_ENTRY_LIMITS } from './entry';
import { findTagByName, type MoodTag } from './tags';

/** `otherTags` holds the names that are taken. */
export function createTagFormSchema(otherTags: readonly MoodTag[]) {
  return z.object({
    name: createTextSchema(MOOD_ENTRY_LIMITS.tagLength)
      .min(1, 'Give the tag a name.')
      .superRefine((name, context) => {
        const tag = findTagByName(otherTags, name);
        if (!tag) return;
        context.addIssue(
          tag.is_archived
            ? 'This tag is archived. Restore it under Edit tags.'
            : 'You already have this tag.',
        );
      }),
    icon: z.string(),
  });
}

export type TagFormValues = z.infer<ReturnType<typeof createTagFormSchema>>;
