import {generatedApi} from './generatedApi';

export const accountApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Profile'],
  endpoints: {
    getProfile: {providesTags: ['Profile']},
    updateProfile: {
      invalidatesTags: ['Profile'],
      onQueryStarted({profileChanges}, {dispatch, queryFulfilled}) {
        const optimisticUpdate = dispatch(
          generatedApi.util.updateQueryData('getProfile', undefined, profile => {
            Object.assign(profile, profileChanges);
          }),
        );
        queryFulfilled.catch(optimisticUpdate.undo);
      },
    },
  },
});

export const {
  useDeleteAccountMutation,
  useGetProfileQuery,
  useRequestCodeMutation,
  useUpdateProfileMutation,
  useVerifyCodeMutation,
} = accountApi;
