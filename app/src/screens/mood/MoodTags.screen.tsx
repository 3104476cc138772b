import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRowContent, ROW_CLASS_NAME } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { StackLayout } from '@/layouts/Stack.layout';
import { type MoodTag, swapTags } from '@/lib/mood/tags';
import { useAppNavigation } from '@/navigation/hooks';

import { useMoodTags, useSaveTag } from './hooks/useMoodTags';
import { getTagIcon } from './tag-icons';

export function MoodTagsScreen() {
  const navigation = useAppNavigation();
  const { tags } = useMoodTags();
  const saveTag = useSaveTag();
  const activeTags = tags.filter((tag) => !tag.is_archived);
  const archivedTags = tags.filter((tag) => tag.is_archived);

  function renderMoveButton(tag: MoodTag, direction: 'up' | 'down', neighbor?: MoodTag) {
    return (
      <IconButton
        icon={direction === 'up' ? ArrowUp : ArrowDown}
        color="muted"
        label={`Move ${tag.name} ${direction}`}
        isDisabled={!neighbor}
        className="bg-transparent"
        onPress={() => neighbor && swapTags(tags, tag, neighbor).every((moved) => saveTag(moved))}
      />
    );
  }

  return (
    <StackLayout
      title="Tags"
      footer={
        <Button
          icon={Plus}
          label="New tag"
          onPress={() => navigation.navigate('MoodTagForm', {})}
        />
      }
    >
      <Text className="px-1 text-muted">
        Tap a tag to rename or archive it. A check-in shows your recent tags first, then this order.
      </Text>
      {activeTags.length > 0 && (
        <ListGroup className="pr-2">
          {activeTags.map((tag, index) => (
            <TagRow key={tag.key} tag={tag}>
              {renderMoveButton(tag, 'up', activeTags[index - 1])}
              {renderMoveButton(tag, 'down', activeTags[index + 1])}
            </TagRow>
          ))}
        </ListGroup>
      )}
      {archivedTags.length > 0 && (
        <>
          <SectionHeader isSmall title="Archived" />
          <ListGroup>
            {archivedTags.map((tag) => (
              <TagRow key={tag.key} tag={tag}>
                <RestoreButton tag={tag} />
              </TagRow>
            ))}
          </ListGroup>
          <Text variant="caption" className="px-1">
            Archived tags stay on past check-ins, and are not offered for new ones.
          </Text>
        </>
      )}
    </StackLayout>
  );
}

function TagRow({ tag, children }: { tag: MoodTag; children: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center">
      <Touchable
        aria-label={`Edit ${tag.name}`}
        onPress={() => navigation.navigate('MoodTagForm', { tagKey: tag.key })}
        className={`${ROW_CLASS_NAME} flex-1`}
      >
        <ListRowContent
          title={tag.name}
          icon={getTagIcon(tag.icon)}
          color={tag.is_archived ? 'muted' : 'mood'}
        />
      </Touchable>
      {children}
    </View>
  );
}

function RestoreButton({ tag }: { tag: MoodTag }) {
  const saveTag = useSaveTag();
  const accessibilityLabel = `Restore ${tag.name}`;
  const restoreTag = () => saveTag({ ...tag, is_archived: false }, 'Tag restored');
  return useIsLargeText() ? (
    <IconButton icon={ArchiveRestore} label={accessibilityLabel} onPress={restoreTag} />
  ) : (
    <Button
      isCompact
      variant="secondary"
      icon={ArchiveRestore}
      label="Restore"
      accessibilityLabel={accessibilityLabel}
      onPress={restoreTag}
    />
  );
}
