import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch} from '@/hooks/storeHooks';
import {API_URL} from '@/utils/apiUrl';

import {SettingsLink} from './SettingsGroup';

const PRIVACY_URL = `${API_URL}/privacy`;

export function PrivacyLink() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  async function openPrivacyPolicy() {
    try {
      await Linking.openURL(PRIVACY_URL);
    } catch {
      dispatch(showToast({tone: 'error', title: t('account.privacyFailed'), message: PRIVACY_URL}));
    }
  }

  return (
    <SettingsLink
      icon="shield-lock-outline"
      title={t('account.privacy')}
      trailingIcon="open-in-new"
      onPress={openPrivacyPolicy}
    />
  );
}
