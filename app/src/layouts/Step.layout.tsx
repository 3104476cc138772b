import { BackHeader } from '@/components/BackHeader';
import { useHardwareBack } from '@/components/hooks/useHardwareBack';

import { PageLayout, type PageLayoutProps } from './Page.layout';

interface StepLayoutProps extends Omit<PageLayoutProps, 'header'> {
  title: string;
  onBack: () => void;
}

/** A step of a flow that is not a route of its own, so going back calls `onBack`. */
export function StepLayout({ title, onBack, ...pageProps }: StepLayoutProps) {
  useHardwareBack(onBack);
  return <PageLayout {...pageProps} header={<BackHeader title={title} onBack={onBack} />} />;
}
