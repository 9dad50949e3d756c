import {generatedApi} from './generatedApi';

export const designRequestsApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['DesignRequest'],
  endpoints: {
    listDesignRequests: {providesTags: ['DesignRequest']},
  },
});
