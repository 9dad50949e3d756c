import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {DividedCard} from '@/components/DividedCard';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {selectIsSignedIn} from '@/features/session/sessionSlice';
import {useAppSelector} from '@/hooks/storeHooks';

import {GuestCard} from './components/GuestCard';
import {NotificationsToggle} from './components/NotificationsToggle';
import {PrivacyLink} from './components/PrivacyLink';
import {ProfileCard} from './components/ProfileCard';
import {SettingsGroup, SettingsLink} from './components/SettingsGroup';
import {SignOutLink} from './components/SignOutLink';

export function AccountScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Screen header={t('account.title')}>
      {/* The key returns the scroll position to the top after sign-in and sign-out. */}
      <ScrollContent key={String(isSignedIn)}>
        {isSignedIn ? <ProfileCard /> : <GuestCard />}

        {isSignedIn && (
          <SettingsGroup label={t('account.groups.shopping')}>
            <SettingsLink
              icon="heart-outline"
              title={t('account.favourites.title')}
              onPress={() => navigation.navigate('Favourites')}
            />
            <SettingsLink
              icon="receipt-text-outline"
              title={t('orders.title')}
              onPress={() => navigation.navigate('Orders')}
            />
            <SettingsLink
              icon="bell-outline"
              title={t('account.notifications.title')}
              onPress={() => navigation.navigate('Notifications')}
            />
          </SettingsGroup>
        )}

        <SettingsGroup label={t('account.groups.home')}>
          {isSignedIn && (
            <SettingsLink
              icon="message-text-outline"
              title={t('designRequests.title')}
              onPress={() => navigation.navigate('MyRequests')}
            />
          )}
          <SettingsLink
            icon="palette-outline"
            title={t('designRequests.ask')}
            onPress={() => navigation.navigate('DesignRequest')}
          />
          <SettingsLink
            icon="floor-plan"
            title={t('spaces.title')}
            onPress={() => navigation.navigate('Spaces')}
          />
        </SettingsGroup>

        <SettingsGroup label={t('account.groups.settings')}>
          {isSignedIn && (
            <SettingsLink
              icon="account-edit-outline"
              title={t('account.editProfile.title')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          )}
          {isSignedIn && <NotificationsToggle />}
          <PrivacyLink />
        </SettingsGroup>

        {isSignedIn && (
          <DividedCard>
            <SignOutLink />
            <SettingsLink
              icon="trash-can-outline"
              title={t('account.deletion.title')}
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </DividedCard>
        )}
      </ScrollContent>
    </Screen>
  );
}
