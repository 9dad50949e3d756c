import {useMemo, useState} from 'react';

import {
  buildFilterArgs,
  countActiveFilters,
  EMPTY_FILTERS,
} from '@/features/productFilters/productFilters';
import {selectSpace} from '@/features/spaces/spacesSlice';
import {useAppSelector} from '@/hooks/storeHooks';
import type {ProductListArgs} from '@/services/catalogApi';
import type {ProductSort} from '@/services/generatedApi';

type SortOption = ProductSort | 'relevance';

const LIST_SORT_OPTIONS = ['newest', 'price_asc', 'price_desc'] as const;
const SEARCH_SORT_OPTIONS = ['relevance', ...LIST_SORT_OPTIONS] as const;

/** Holds the sort and filters of a category list or a search, and derives its query arguments. */
export function useListControls({category, q}: Pick<ProductListArgs, 'category' | 'q'>) {
  const sortOptions = q === undefined ? LIST_SORT_OPTIONS : SEARCH_SORT_OPTIONS;
  const [sort, setSort] = useState<SortOption>(sortOptions[0]);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const space = useAppSelector(state => selectSpace(state, filters.spaceId));

  const queryArgs = useMemo<ProductListArgs>(
    () => ({
      category,
      q,
      // The server orders by relevance when `q` has no `sort`.
      sort: sort === 'relevance' ? undefined : sort,
      ...buildFilterArgs(filters, space),
    }),
    [category, q, sort, filters, space],
  );
  const activeFilterCount = countActiveFilters(filters, space);

  return {queryArgs, sortOptions, sort, setSort, filters, setFilters, activeFilterCount};
}

export type ListControls = ReturnType<typeof useListControls>;
