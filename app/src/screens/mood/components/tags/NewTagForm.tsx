import { View } from 'react-native';

import { Button } from '@/components/Button';

import { useTagForm } from '../../hooks/useTagForm';
import { TagFields } from './TagFields';

interface NewTagFormProps {
  onAdd: (key: string) => void;
  onClose: () => void;
}

/** Adds a tag without leaving the check-in. */
export function NewTagForm({ onAdd, onClose }: NewTagFormProps) {
  const { control, submitTag } = useTagForm(undefined, (tag) => {
    onAdd(tag.key);
    onClose();
  });
  return (
    <View className="gap-2 rounded-3xl border border-separator p-2.5">
      <TagFields isCompact control={control} onSubmit={submitTag} />
      <View className="flex-row gap-2">
        <Button isCompact variant="secondary" label="Cancel" className="flex-1" onPress={onClose} />
        <Button isCompact label="Add tag" className="flex-1" onPress={submitTag} />
      </View>
    </View>
  );
}
