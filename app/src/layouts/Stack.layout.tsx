import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import { PageLayout, type PageLayoutProps } from './Page.layout';

interface StackLayoutProps extends Omit<PageLayoutProps, 'header'> {
  title: string;
  /** An IconButton for the right of the header. */
  action?: ReactNode;
}

/** A pushed screen, with a back button and a centred title. */
export function StackLayout({ title, action, ...pageProps }: StackLayoutProps) {
  const navigation = useNavigation();
  return (
    <PageLayout
      {...pageProps}
      header={
        <View className="flex-row items-center gap-3 px-4 pt-2 pb-3">
          <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
          <Text variant="heading" role="heading" numberOfLines={2} className="flex-1 text-center">
            {title}
          </Text>
          <View className="min-w-11 items-end">{action}</View>
        </View>
      }
    />
  );
}
