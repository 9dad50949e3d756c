import {generatedApi} from './generatedApi';

export const accountApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Profile'],
  endpoints: {
    getProfile: {providesTags: ['Profile']},
    updateProfile: {invalidatesTags: ['Profile']},
  },
});

export const {
  useGetProfileQuery,
  useRequestCodeMutation,
  useSignOutMutation,
  useVerifyCodeMutation,
} = accountApi;
