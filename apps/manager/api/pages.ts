import type { Page } from '@field-team-tracker/core/contract';
import type { InfiniteData } from '@tanstack/react-query';

export type Pages<Answer extends Page<unknown> = Page<unknown>> = InfiniteData<Answer>;

export const isPaged = (data: unknown): data is Pages =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

/** The first page's totals, with every loaded page's items. */
export const joinPages = <Answer extends Page<unknown>>({ pages }: Pages<Answer>) =>
  ({
    ...pages[0],
    items: pages.flatMap((page) => page.items),
    nextCursor: pages.at(-1)?.nextCursor ?? null,
  }) as Answer;

/** The reverse, after a change. The number of pages is kept, since a reload fetches that many. */
export const splitPages = (joined: Page<unknown>, like: Pages): Pages => ({
  pageParams: like.pageParams,
  pages: like.pages.map(({ nextCursor }, index) => ({
    ...joined,
    nextCursor,
    items: index === 0 ? joined.items : [],
  })),
});
