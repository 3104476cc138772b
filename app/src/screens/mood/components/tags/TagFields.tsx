import { cn } from 'heroui-native';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { FormTextField } from '@/components/forms/FormTextField';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { TagFormValues } from '@/lib/mood/tag-form';

import { getTagIcon, TAG_ICONS } from '../../tag-icons';

interface TagFieldsProps {
  control: Control<TagFormValues>;
  onSubmit: () => void;
  /** Puts the icons in one scrolling row, which fits above the keyboard. */
  isCompact?: boolean;
}

export function TagFields({ control, onSubmit, isCompact = false }: TagFieldsProps) {
  const { field } = useController({ control, name: 'icon' });
  const iconGroup = (
    <View
      role="radiogroup"
      aria-label="Icon"
      className={cn('flex-row', !isCompact && 'flex-wrap gap-y-1')}
    >
      {TAG_ICONS.map(({ name, label, icon }) => {
        const isSelected = name === field.value;
        return (
          <View key={name} className={cn('items-center', !isCompact && 'w-[16.66%]')}>
            <Touchable
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => field.onChange(name)}
              className={cn(
                'size-11 items-center justify-center rounded-2xl',
                isSelected && 'bg-accent',
              )}
            >
              <Icon icon={icon} color={isSelected ? 'accent-foreground' : 'muted'} size={22} />
            </Touchable>
          </View>
        );
      })}
    </View>
  );
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Tag name"
        icon={getTagIcon(field.value)}
        autoFocus={isCompact}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      {isCompact ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          {iconGroup}
        </ScrollView>
      ) : (
        iconGroup
      )}
    </>
  );
}
