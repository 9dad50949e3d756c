export type Cursor = string | null;

type Page<Item> = {items: Item[]; next_cursor: Cursor};

export const CURSOR_PAGINATION = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.next_cursor,
};

export function flattenPages<Item>({pages}: {pages: Page<Item>[]}): Item[] {
  return pages.flatMap(page => page.items);
}
