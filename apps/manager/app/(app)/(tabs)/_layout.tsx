import { useAttentionCount } from '@/features/attention/use-attention';
import { useReviewCount } from '@/features/notes/use-review-count';
import { AppTabs } from '@/navigation/app-tabs';

export { ErrorBoundary } from '@/components/error-boundary';

export default function TabsLayout() {
  return <AppTabs badges={{ attention: useAttentionCount(), customers: useReviewCount() }} />;
}
