import { getNotificationPrefs, updateNotificationPrefs } from '@/storage/repositories/notificationPrefs';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '@/storage/repositories/notifications';

import { createReadFn, createWriteFn, databaseApi } from './databaseApi';

export const {
  useCountUnreadNotificationsQuery,
  useListNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
  useGetNotificationPrefsQuery,
  useUpdateNotificationPrefsMutation,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    countUnreadNotifications: build.query({
      queryFn: createReadFn(countUnreadNotifications),
      providesTags: ['notification'],
    }),
    listNotifications: build.query({
      queryFn: createReadFn(listNotifications),
      providesTags: ['notification', 'plannedAct'],
    }),
    markNotificationRead: build.mutation({ queryFn: createWriteFn(markNotificationRead) }),
    markAllNotificationsRead: build.mutation({ queryFn: createWriteFn(markAllNotificationsRead) }),
    getNotificationPrefs: build.query({
      queryFn: createReadFn(getNotificationPrefs),
      providesTags: ['notificationPrefs'],
    }),
    updateNotificationPrefs: build.mutation({ queryFn: createWriteFn(updateNotificationPrefs) }),
  }),
});
