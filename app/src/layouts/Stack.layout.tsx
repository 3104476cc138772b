import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BackHeader } from '@/components/BackHeader';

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
      header={<BackHeader title={title} action={action} onBack={() => navigation.goBack()} />}
    />
  );
}
