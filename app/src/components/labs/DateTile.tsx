import { cn } from 'heroui-native';
import { View } from 'react-native';

import { formatDate } from '@/lib/time/format';

import { Text } from '../Text';

interface DateTileProps {
  /** yyyy-MM-dd. */
  date: string;
  isSolid?: boolean;
}

/** A month and day. It is decorative, so the text beside it must state the date. */
export function DateTile({ date, isSolid = false }: DateTileProps) {
  const colorClassName = cn(isSolid && 'text-accent-foreground');
  return (
    <View
      aria-hidden
      className={cn('w-13 items-center rounded-2xl py-2', isSolid ? 'bg-calm' : 'bg-inset')}
    >
      <Text
        maxFontSizeMultiplier={1.2}
        className={cn('font-semibold text-muted text-xs uppercase', colorClassName)}
      >
        {formatDate(date, 'MMM')}
      </Text>
      <Text variant="section" maxFontSizeMultiplier={1.2} className={colorClassName}>
        {formatDate(date, 'd')}
      </Text>
    </View>
  );
}
