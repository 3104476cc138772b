import { View } from 'react-native';

import { Text } from '@/components/Text';
import { type ColorName, useColor } from '@/components/theme/colors';

interface AvatarProps {
  name: string;
  color?: ColorName;
  size?: number;
}

function getInitials(name: string): string {
  // A word that ends with a full stop is a title, such as "Dr.", or a middle initial.
  const words = name.split(/\s+/).filter((word) => word !== '' && !word.endsWith('.'));
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : [words[0] ?? name];
  return outerWords.map((word = '') => Array.from(word)[0]?.toUpperCase()).join('');
}

export function Avatar({ name, color = 'calm', size = 48 }: AvatarProps) {
  const backgroundColor = useColor(color);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text
        allowFontScaling={false}
        className="font-semibold text-accent-foreground"
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
