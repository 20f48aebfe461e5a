import type { InfiniteData } from '@tanstack/react-query';

/** `useInfiniteQuery` options for the API's paginated lists. Pass `pageParam` as the `cursor` query parameter. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { next_cursor: string | null }>(page: Page): Page['next_cursor'] => page.next_cursor,
};

export function flattenPages<Item>(data: InfiniteData<{ results: Item[] }> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.results) ?? [];
}
