import { getNotificationPrefs, updateNotificationPrefs } from '@/storage/repositories/notificationPrefs';
import { countUnreadNotifications } from '@/storage/repositories/notifications';

import { createReadFn, createWriteFn, databaseApi } from './databaseApi';

export const {
  useCountUnreadNotificationsQuery,
  useGetNotificationPrefsQuery,
  useUpdateNotificationPrefsMutation,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    countUnreadNotifications: build.query({
      queryFn: createReadFn(countUnreadNotifications),
      providesTags: ['notification'],
    }),
    getNotificationPrefs: build.query({
      queryFn: createReadFn(getNotificationPrefs),
      providesTags: ['notificationPrefs'],
    }),
    updateNotificationPrefs: build.mutation({ queryFn: createWriteFn(updateNotificationPrefs) }),
  }),
});
