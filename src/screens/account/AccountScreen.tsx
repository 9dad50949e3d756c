import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SignInGate} from '@/components/SignInGate';

import {SettingsGroup, SettingsLink} from './components/SettingsGroup';

export function AccountScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={t('account.title')}>
      <SignInGate>
        <ScrollContent>
          <SettingsGroup label={t('account.shopping')}>
            <SettingsLink
              icon="receipt-text-outline"
              title={t('orders.title')}
              onPress={() => navigation.navigate('Orders')}
            />
          </SettingsGroup>
        </ScrollContent>
      </SignInGate>
    </Screen>
  );
}
