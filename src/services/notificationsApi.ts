import {generatedApi, type NotificationPage} from './generatedApi';
import {type Cursor, CURSOR_PAGINATION} from './pagination';

const notificationsApi = generatedApi
  .enhanceEndpoints({addTagTypes: ['Notification']})
  .injectEndpoints({
    endpoints: build => ({
      listNotificationPages: build.infiniteQuery<NotificationPage, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({pageParam}) => ({url: '/notifications', params: {cursor: pageParam}}),
        providesTags: ['Notification'],
      }),
    }),
  });

export const {useListNotificationPagesInfiniteQuery} = notificationsApi;
