import { useMemo } from 'react';
import { useAttentionCount } from '@/features/attention/use-attention';
import { useReviewCount } from '@/features/notes/use-review-count';
import { AppTabs } from '@/navigation/app-tabs';

export { ErrorBoundary } from '@/components/error-boundary';

export default function TabsLayout() {
  const attention = useAttentionCount();
  const customers = useReviewCount();
  // The counts are polled, and most polls change neither.
  return useMemo(() => <AppTabs badges={{ attention, customers }} />, [attention, customers]);
}
