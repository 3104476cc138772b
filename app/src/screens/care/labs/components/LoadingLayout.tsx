import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { StackLayout } from '@/layouts/Stack.layout';

interface LoadingLayoutProps {
  title: string;
  error: Error | null;
  onRetry: () => void;
}

/** A screen whose booking is loading or did not load. */
export function LoadingLayout({ title, error, onRetry }: LoadingLayoutProps) {
  return (
    <StackLayout title={title}>
      {error ? <ErrorCard error={error} onRetry={onRetry} /> : <ListSkeleton rowCount={5} />}
    </StackLayout>
  );
}
