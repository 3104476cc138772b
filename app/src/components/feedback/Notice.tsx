import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon, InlineIcon } from '../Icon';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { Touchable } from '../Touchable';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  color?: ColorName;
  onPress?: () => void;
}

const NOTICE_CLASS_NAME =
  'min-h-11 flex-row items-center gap-2.5 rounded-2xl bg-inset px-3.5 py-2.5';

/** A quiet banner of one or two lines. */
export function Notice({ icon, message, color = 'muted', onPress }: NoticeProps) {
  const content = (
    <>
      <InlineIcon icon={icon} color={color} size={18} />
      <Text className="flex-1 text-sm">{message}</Text>
    </>
  );
  if (!onPress) {
    return (
      <View role="status" className={NOTICE_CLASS_NAME}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} className={NOTICE_CLASS_NAME}>
      {content}
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}
