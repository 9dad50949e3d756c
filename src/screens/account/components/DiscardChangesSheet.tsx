import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {ConfirmationSheet} from '@/components/ConfirmationSheet';

/** Asks before the screen closes while `hasChanges` is true. */
export function DiscardChangesSheet({hasChanges}: {hasChanges: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({data}) => {
    Keyboard.dismiss();
    setPreventedAction(data.action);
  });

  function discardChanges() {
    setPreventedAction(null);
    if (preventedAction) {
      navigation.dispatch(preventedAction);
    }
  }

  return (
    <ConfirmationSheet
      title={t('account.editProfile.discardQuestion')}
      message={t('account.editProfile.discardHelp')}
      confirmAction={{label: t('account.editProfile.discard'), onPress: discardChanges}}
      dismissLabel={t('account.editProfile.keepEditing')}
      isOpen={preventedAction !== null}
      onClose={() => setPreventedAction(null)}
    />
  );
}
