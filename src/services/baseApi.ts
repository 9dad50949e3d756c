import {createApi} from '@reduxjs/toolkit/query/react';

import {axiosBaseQuery} from './axiosBaseQuery';

/** The one API. generatedApi.ts adds the endpoints, and each resource file adds its cache tags. */
export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  // A cached response shows at once, offline too, and is refreshed behind it.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // By default an invalidation waits for every pending request, which can take 15 s.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
