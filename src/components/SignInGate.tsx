import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {selectIsSignedIn} from '@/features/session/sessionSlice';
import {useAppSelector} from '@/hooks/storeHooks';

import {EmptyState} from './EmptyState';

/** Mounts its children for a customer, and asks a guest to sign in. */
export function SignInGate({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return isSignedIn ? (
    children
  ) : (
    <EmptyState
      icon="account-lock-outline"
      title={t('auth.requiredTitle')}
      help={t('auth.requiredHelp')}
      action={{label: t('auth.title'), onPress: () => navigation.navigate('SignIn')}}
    />
  );
}
