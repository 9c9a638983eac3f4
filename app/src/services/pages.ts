import type { Page } from '@receptionist/contract';
import { type InfiniteData, replaceEqualDeep } from '@tanstack/react-query';

type Pages = InfiniteData<Page<{ id: string }>>;

function isLong(data: unknown): data is Pages {
  return ((data as Partial<Pages> | undefined)?.pageParams?.length ?? 0) > 1;
}

/** A paged list cut back to its first page. Anything else comes back as it is. */
export function firstPageOnly(data: unknown): unknown {
  if (!isLong(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function withRowsBelow(fresh: Pages, shown: Pages): Pages {
  const [first] = fresh.pages;
  const last = shown.pages.at(-1);
  if (!first?.nextCursor || !last) return fresh;
  const shownRows = shown.pages.flatMap((page) => page.items);
  const seam = shownRows.findIndex(({ id }) => id === first.items.at(-1)?.id);
  // Without a row in common, more than a page has arrived, and joining the two would hide the gap.
  if (seam === -1) return fresh;
  const freshIds = new Set(first.items.map(({ id }) => id));
  const items = shownRows.slice(seam + 1).filter(({ id }) => !freshIds.has(id));
  return { pages: [first, { ...last, items }], pageParams: [null, first.nextCursor] };
}

/** Joins a refreshed first page to the rows already loaded below it, so the list keeps its place. */
export function mergePages(shown: unknown, incoming: unknown): unknown {
  const isRefresh = isLong(shown) && !isLong(incoming);
  return replaceEqualDeep(shown, isRefresh ? withRowsBelow(incoming as Pages, shown) : incoming);
}
