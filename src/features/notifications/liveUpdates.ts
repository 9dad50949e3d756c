import type {NotificationService} from '@/device/NotificationService';
import {
  generatedApi,
  type Notification,
  type Profile,
  type SocketMessage,
} from '@/services/generatedApi';
import type {AppDispatch, RootState} from '@/store';

import {
  recordReceivedNotification,
  selectNotificationsSyncedUntil,
  selectPushToken,
  selectReceivedNotificationIds,
  setNotificationsSyncedUntil,
} from './installationSlice';
import {buildDeviceNotification} from './notificationSubject';

const MAX_MISSED_NOTIFICATIONS = 10;
const FETCH_ONCE = {subscribe: false, forceRefetch: true};
const LIVE_TAGS = ['Order', 'DesignRequest', 'Notification'] as const;

const {endpoints, util} = generatedApi.enhanceEndpoints({addTagTypes: [...LIVE_TAGS, 'Favourite']});

/** The outbox delivers at least once, and a fetch of missed notifications repeats pushed ones. */
function displayNotificationOnce(notification: Notification, service: NotificationService) {
  return async (dispatch: AppDispatch, getState: () => RootState): Promise<void> => {
    if (!selectReceivedNotificationIds(getState()).includes(notification.id)) {
      dispatch(recordReceivedNotification(notification.id));
      await service.displayNotification(buildDeviceNotification(notification));
    }
  };
}

/** A profile has one push token, so pushes go to the phone that connected last. */
function registerPushToken(profile: Profile) {
  return async (dispatch: AppDispatch, getState: () => RootState): Promise<void> => {
    const pushToken = selectPushToken(getState());
    if (profile.push_token !== pushToken) {
      const profileChanges = {push_token: pushToken};
      await dispatch(endpoints.updateProfile.initiate({profileChanges})).unwrap();
    }
  };
}

function keepLatestPerSubject(newestFirst: Notification[]): Notification[] {
  return newestFirst.filter(
    item => item === newestFirst.find(({subject_id}) => subject_id === item.subject_id),
  );
}

function displayMissedNotifications(profile: Profile, service: NotificationService) {
  return async (dispatch: AppDispatch, getState: () => RootState): Promise<void> => {
    const syncedUntil = selectNotificationsSyncedUntil(getState());
    const args = {createdAfter: syncedUntil, limit: MAX_MISSED_NOTIFICATIONS};
    const {items} = await dispatch(endpoints.listNotifications.initiate(args, FETCH_ONCE)).unwrap();
    dispatch(
      setNotificationsSyncedUntil(items[0]?.created_at ?? syncedUntil ?? profile.created_at),
    );

    // A session's first fetch returns the history from before sign-in, which was not missed.
    if (syncedUntil !== null) {
      for (const notification of keepLatestPerSubject(items).reverse()) {
        await dispatch(displayNotificationOnce(notification, service));
      }
    }
  };
}

function isFavouriteAlert({subject_type}: Notification): boolean {
  return subject_type === 'product' || subject_type === 'favourites';
}

export function handleSocketMessage(message: SocketMessage, service: NotificationService) {
  return async (dispatch: AppDispatch): Promise<void> => {
    switch (message.type) {
      case 'ready': {
        dispatch(util.invalidateTags([...LIVE_TAGS]));
        const profile = await dispatch(
          endpoints.getProfile.initiate(undefined, FETCH_ONCE),
        ).unwrap();
        await dispatch(registerPushToken(profile));
        await dispatch(displayMissedNotifications(profile, service));
        break;
      }
      case 'order_updated':
        dispatch(util.invalidateTags(['Order']));
        break;
      case 'design_request_updated':
        dispatch(util.invalidateTags(['DesignRequest']));
        break;
      case 'push':
        dispatch(util.invalidateTags(['Notification']));
        if (isFavouriteAlert(message.notification)) {
          dispatch(util.invalidateTags(['Favourite']));
        }
        await dispatch(displayNotificationOnce(message.notification, service));
        break;
    }
  };
}
