import { useAttentionCount } from '@/features/attention/use-attention';
import { AppTabs } from '@/navigation/app-tabs';

export { ErrorBoundary } from '@/components/error-boundary';

export default function TabsLayout() {
  return <AppTabs badges={{ attention: useAttentionCount() }} />;
}
