import { StepHeader } from '@/components/StepHeader';
import { PageLayout, type PageLayoutProps } from '@/layouts/Page.layout';
import { useAppNavigation } from '@/navigation/hooks';

const STEPS = ['tests', 'contact', 'slot', 'review'] as const;

interface FlowLayoutProps extends Omit<PageLayoutProps, 'header'> {
  step: (typeof STEPS)[number];
}

/** A step of the booking flow, under its progress bar. */
export function FlowLayout({ step, ...pageProps }: FlowLayoutProps) {
  const navigation = useAppNavigation();
  return (
    <PageLayout
      {...pageProps}
      header={
        <StepHeader
          stepIndex={STEPS.indexOf(step)}
          stepCount={STEPS.length}
          backLabel="Back"
          onBack={() => navigation.goBack()}
        />
      }
    />
  );
}
