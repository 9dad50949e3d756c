import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {SignInGate} from '@/components/SignInGate';
import {CardListSkeleton} from '@/components/Skeleton';
import {useGetProfileQuery} from '@/services/accountApi';

import {ProfileForm} from './components/ProfileForm';

function ProfileEditor() {
  const query = useGetProfileQuery();
  return (
    <QueryView query={query} skeleton={<CardListSkeleton cardClassName="h-20" />}>
      {profile => <ProfileForm profile={profile} />}
    </QueryView>
  );
}

export function EditProfileScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={t('account.editProfile.title')}>
      <SignInGate>
        <ProfileEditor />
      </SignInGate>
    </Screen>
  );
}
