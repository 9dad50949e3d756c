import {type DesignRequest, generatedApi} from './generatedApi';

const designRequestsApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['DesignRequest'],
  endpoints: {
    listDesignRequests: {providesTags: ['DesignRequest']},
    submitDesignRequest: {invalidatesTags: ['DesignRequest']},
    closeDesignRequest: {invalidatesTags: ['DesignRequest']},
  },
});

/** Returns the thunk that writes `request` to the cached list, ahead of that list's refetch. */
export function upsertCachedRequest(request: DesignRequest) {
  return designRequestsApi.util.updateQueryData('listDesignRequests', undefined, requests =>
    requests.some(({id}) => id === request.id)
      ? requests.map(listedRequest => (listedRequest.id === request.id ? request : listedRequest))
      : [request, ...requests],
  );
}

export const {
  useCloseDesignRequestMutation,
  useListDesignRequestsQuery,
  useSubmitDesignRequestMutation,
} = designRequestsApi;
