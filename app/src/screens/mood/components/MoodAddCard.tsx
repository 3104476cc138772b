import { View } from 'react-native';

import { Glow } from '@/components/Glow';
import { MoodFaceRow } from '@/components/mood/MoodFaceRow';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/hooks';

export function MoodAddCard() {
  const navigation = useAppNavigation();
  return (
    <View className="gap-3 overflow-hidden rounded-3xl bg-background p-3.5 dark:bg-inset">
      <Glow color="mood" />
      <Text variant="label" role="heading">
        Check in
      </Text>
      <MoodFaceRow onSelect={(score) => navigation.replace('CheckIn', { score })} />
    </View>
  );
}
