import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {useAppSelector} from '@/hooks/storeHooks';

import {AppText} from './AppText';
import {Icon} from './Icon';

export function OfflineBanner() {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <View
      accessible
      role="alert"
      className="flex-row items-center justify-center gap-2 bg-warning/12 px-4 py-2">
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <AppText variant="chip" color="warning" className="shrink">
        {t('common.offlineBanner')}
      </AppText>
    </View>
  ) : null;
}
