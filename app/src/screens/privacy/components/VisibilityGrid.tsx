import Eye from 'lucide-react-native/icons/eye';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { useScaledWidth } from '@/components/hooks/useScaledWidth';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { ColorName } from '@/components/theme/colors';

const DATA_KINDS = [
  { id: 'name', title: 'Your name', icon: UserRound },
  { id: 'logs', title: 'What you log', icon: NotebookPen },
  { id: 'lab-tests', title: 'Lab tests', icon: FlaskConical },
  { id: 'messages', title: 'Messages', icon: MessageCircle },
] as const;

const MIN_TILE_WIDTH = 116;

/** For each kind of data that a party can see, the extent of it. An absent kind is hidden. */
export type Visibility = Partial<Record<(typeof DATA_KINDS)[number]['id'], string>>;

export function VisibilityGrid({
  visibility,
  color,
}: {
  visibility: Visibility;
  color: ColorName;
}) {
  const minWidth = useScaledWidth(MIN_TILE_WIDTH);
  return (
    <View role="list" className="flex-row flex-wrap gap-2">
      {DATA_KINDS.map(({ id, title, icon }) => {
        const extent = visibility[id];
        return (
          <View
            key={id}
            accessible
            role="listitem"
            className="grow basis-2/5 gap-2 rounded-2xl bg-inset p-3"
            style={{ minWidth }}
          >
            <View className="flex-row items-center justify-between">
              <IconBadge icon={icon} color={extent ? color : 'muted'} isSolid={Boolean(extent)} />
              <Icon icon={extent ? Eye : Lock} color={extent ? color : 'muted'} size={18} />
            </View>
            <View>
              <Text variant="label">{title}</Text>
              <Text variant="caption">{extent ?? 'Hidden'}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
