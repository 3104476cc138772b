import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

export function RecordMark() {
  return (
    <View role="img" aria-label="Personal record">
      <Icon icon={Trophy} color="mood" size={18} />
    </View>
  );
}
