import { useMemo } from 'react';

import { useRecordActions } from '@/components/hooks/useRecordActions';
import { createUnsavedTag, getTagRowId, listMoodTags, type MoodTag } from '@/lib/mood/tags';
import { useDevice } from '@/stores/device';
import { useAllRecords } from '@/stores/records';

interface MoodTags {
  /** In the member's order, with the archived ones. */
  tags: MoodTag[];
  /** Also describes a key whose row has not reached this phone yet. */
  getTag: (key: string) => MoodTag;
}

export function useMoodTags(): MoodTags {
  const rows = useAllRecords('mood_tag');
  return useMemo(() => {
    const tags = listMoodTags(rows);
    const tagByKey = new Map(tags.map((tag) => [tag.key, tag]));
    return { tags, getTag: (key) => tagByKey.get(key) ?? createUnsavedTag(key, tags.length) };
  }, [rows]);
}

/** Returns a function that saves a tag and reports whether it succeeded. */
export function useSaveTag(): (tag: MoodTag, message?: string) => boolean {
  const { random } = useDevice();
  const { saveRecord } = useRecordActions();
  return ({ id, ...data }, message) =>
    saveRecord(
      'mood_tag',
      getTagRowId({ id, key: data.key }, () => random.createUuid()),
      data,
      message,
    );
}
