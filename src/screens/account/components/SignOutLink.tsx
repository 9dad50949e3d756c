import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {signOut} from '@/features/session/signOut';
import {useAppDispatch} from '@/hooks/storeHooks';

import {SettingsLink} from './SettingsGroup';

/** Rendered only for a customer, so signing out unmounts it with its sheet. */
export function SignOutLink() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut() {
    setIsSigningOut(true);
    dispatch(signOut());
  }

  return (
    <>
      <SettingsLink
        icon="logout"
        title={t('account.signOut.title')}
        trailingIcon={null}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        title={t('account.signOut.question')}
        message={t('account.signOut.help')}
        confirmAction={{
          label: t('account.signOut.confirm'),
          isBusy: isSigningOut,
          onPress: confirmSignOut,
        }}
        dismissLabel={t('account.signOut.dismiss')}
        isOpen={isSheetOpen || isSigningOut}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
