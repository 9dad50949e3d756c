import {useTranslation} from 'react-i18next';
import {Switch, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconTile} from '@/components/IconTile';
import {Notice} from '@/components/Notice';
import {useDeviceServices} from '@/device/DeviceServices';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {useNotificationPermission} from '@/hooks/useNotificationPermission';
import {useGetProfileQuery, useUpdateProfileMutation} from '@/services/accountApi';
import {isApiError} from '@/services/apiError';
import {getErrorMessage} from '@/services/getErrorMessage';
import {usePalette} from '@/theme/usePalette';

export function NotificationsToggle() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const {notifications} = useDeviceServices();
  const isOffline = useAppSelector(selectIsOffline);
  const {permission, requestPermission} = useNotificationPermission();
  const {currentData: profile} = useGetProfileQuery();
  const [updateProfile, {isLoading: isSaving}] = useUpdateProfileMutation();
  const isOn = profile?.notify ?? false;

  async function setNotify(notify: boolean) {
    if (notify && permission === 'undetermined') {
      requestPermission();
    }
    const {error} = await updateProfile({profileChanges: {notify}});
    if (isApiError(error)) {
      const title = t('account.notifications.saveFailed');
      dispatch(showToast({tone: 'error', title, message: getErrorMessage(error)}));
    }
  }

  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="bell-ring-outline" />
        <AppText variant="strong" className="flex-1">
          {t('account.notifications.title')}
        </AppText>
        <Switch
          accessible
          // Switch does not translate aria-label for the native control.
          accessibilityLabel={t('account.notifications.title')}
          value={isOn}
          onValueChange={setNotify}
          disabled={!profile || isOffline || isSaving}
          trackColor={{false: palette.muted, true: palette.accent}}
          thumbColor={palette['on-accent']}
        />
      </View>
      <AppText variant="supporting">{t('account.notifications.toggleHelp')}</AppText>
      {isOffline && <Notice message={t('account.notifications.offline')} />}
      {isOn && permission === 'undetermined' && (
        <>
          <Notice message={t('account.notifications.permissionNeeded')} />
          <Button
            variant="text"
            label={t('account.notifications.allow')}
            onPress={requestPermission}
          />
        </>
      )}
      {permission === 'denied' && (
        <>
          <Notice tone="warning" message={t('account.notifications.permissionDenied')} />
          <Button
            variant="text"
            label={t('account.notifications.openSettings')}
            onPress={() => notifications.openSettings()}
          />
        </>
      )}
    </View>
  );
}
