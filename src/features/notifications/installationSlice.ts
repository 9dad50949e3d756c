import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import {persistSlice} from '@/features/persistence/persistSlice';
import {endSession} from '@/features/session/sessionSlice';

const MAX_RECEIVED_IDS = 100;

const schema = z.object({
  // An address, not a secret: the server also requires the session token to deliver a push.
  pushToken: z.string(),
  // Android reports "never asked" as "denied".
  hasRequestedPermission: z.boolean(),
  // The server time up to which notifications were fetched. null until a session's first fetch.
  notificationsSyncedUntil: z.nullable(z.string()),
  receivedNotificationIds: z.array(z.string()),
});

/** What this installation needs in order to receive each notification once. */
const installationSlice = createSlice({
  name: 'installation',
  initialState: (): z.infer<typeof schema> => ({
    pushToken: nanoid(),
    hasRequestedPermission: false,
    notificationsSyncedUntil: null,
    receivedNotificationIds: [],
  }),
  reducers: {
    recordPermissionRequest(state) {
      state.hasRequestedPermission = true;
    },
    setNotificationsSyncedUntil(state, {payload: timestamp}: PayloadAction<string>) {
      state.notificationsSyncedUntil = timestamp;
    },
    recordReceivedNotification(state, {payload: id}: PayloadAction<string>) {
      state.receivedNotificationIds.unshift(id);
      state.receivedNotificationIds.splice(MAX_RECEIVED_IDS);
    },
  },
  extraReducers: builder =>
    builder.addCase(endSession, state => {
      state.notificationsSyncedUntil = null;
      state.receivedNotificationIds = [];
    }),
  selectors: {
    selectPushToken: state => state.pushToken,
    selectHasRequestedPermission: state => state.hasRequestedPermission,
    selectNotificationsSyncedUntil: state => state.notificationsSyncedUntil,
    selectReceivedNotificationIds: state => state.receivedNotificationIds,
  },
});

export const installationReducer = persistSlice(installationSlice, {schema, version: 1});
export const {recordPermissionRequest, setNotificationsSyncedUntil, recordReceivedNotification} =
  installationSlice.actions;
export const {
  selectPushToken,
  selectHasRequestedPermission,
  selectNotificationsSyncedUntil,
  selectReceivedNotificationIds,
} = installationSlice.selectors;
