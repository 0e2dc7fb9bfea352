import type { Page } from '@field-team-tracker/core/contract';
import type { ReactNode } from 'react';
import type { ReadResult } from '@/api';
import { Button, Card, InfoStrip, QueryView, SectionTitle, SkeletonRows, Text } from '@/components';
import { useTranslation } from '@/i18n';

interface PagedSectionProps<Item> {
  title: string;
  query: ReadResult<Page<Item>> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
  emptyMessage: string;
  moreLabel: string;
  children: (items: Item[]) => ReactNode;
}

/** A list inside a page that has others: it grows on request, and its empty states stay small. */
export function PagedSection<Item>({
  title,
  query,
  emptyMessage,
  moreLabel,
  children,
}: PagedSectionProps<Item>) {
  const { t } = useTranslation();
  const offline = query.fetchStatus === 'paused';
  return (
    <>
      <SectionTitle title={title} />
      {offline && !query.data ? (
        <InfoStrip tone="warning" icon="cloud-offline-outline" text={t('customers.detail.notSaved')} />
      ) : (
        <QueryView query={query} skeleton={<SkeletonRows rows={1} />}>
          {({ items }) =>
            items.length > 0 ? (
              children(items)
            ) : (
              <Card>
                <Text color="textMeta">{emptyMessage}</Text>
              </Card>
            )
          }
        </QueryView>
      )}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={moreLabel}
          loading={query.isFetchingNextPage}
          disabled={offline}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
