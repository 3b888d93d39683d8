import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Page, PageQuery } from '../../storage/history/json-rows';

export const PAGE_SIZE = 30;

export interface PagedListState<Item> extends Page<Item> {
  /** The search that `items` are the result of. */
  searchText: string;
  status: 'loading' | 'ready' | 'failed';
}

/** Appends the items of `second` that `first` lacks. */
function mergeItems<Item extends { id: string }>(first: Item[], second: Item[]): Item[] {
  const ids = new Set(first.map(({ id }) => id));
  return [...first, ...second.filter(({ id }) => !ids.has(id))];
}

/** The loaded part of a list that has its newest item first. It is kept while a read runs. */
export function createPagedList<Item extends { id: string }>(
  getPage: (query: PageQuery) => Promise<Page<Item>>,
) {
  const state = createStore<PagedListState<Item>>(() => ({
    items: [],
    nextCursor: null,
    searchText: '',
    status: 'loading',
  }));
  const enqueueRead = pLimit(1);
  let requestedSearchText = '';

  function updateItems(
    read: (current: PagedListState<Item>) => Promise<Page<Item>>,
  ): Promise<void> {
    const searchText = requestedSearchText;
    return enqueueRead(async () => {
      // The user has typed more since this read was queued.
      if (searchText !== requestedSearchText) return;
      const current = state.getState();
      const base =
        current.searchText === searchText
          ? current
          : { ...current, searchText, items: [], nextCursor: null };
      try {
        state.setState({ ...(await read(base)), searchText, status: 'ready' });
      } catch {
        state.setState({ ...base, status: 'failed' });
      }
    });
  }

  return {
    state,

    /** Reads the loaded items again, or the first page of a new search. */
    reloadItems: (searchText: string) => {
      requestedSearchText = searchText;
      return updateItems(({ items }) =>
        getPage({ searchText, limit: Math.max(PAGE_SIZE, items.length), cursor: null }),
      );
    },

    /** Reads only the first page, where new and growing items are. */
    refreshFirstPage: () =>
      updateItems(async ({ items, nextCursor, searchText }) => {
        const page = await getPage({ searchText, limit: PAGE_SIZE, cursor: null });
        const isContiguous = items.some(({ id }) => id === page.nextCursor?.id);
        return isContiguous ? { items: mergeItems(page.items, items), nextCursor } : page;
      }),

    loadNextPage: () =>
      updateItems(async ({ items, nextCursor, searchText }) => {
        if (nextCursor === null) return { items, nextCursor };
        const page = await getPage({ searchText, limit: PAGE_SIZE, cursor: nextCursor });
        return { ...page, items: mergeItems(items, page.items) };
      }),
  };
}
