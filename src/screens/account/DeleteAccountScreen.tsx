import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {DetailRow} from '@/components/DetailRow';
import {DividedCard} from '@/components/DividedCard';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SignInGate} from '@/components/SignInGate';
import {TextField} from '@/components/TextField';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {endSession, selectIsSignedIn} from '@/features/session/sessionSlice';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {useDeleteAccountMutation} from '@/services/accountApi';
import {hasErrorCode} from '@/services/apiError';
import {getErrorMessage} from '@/services/getErrorMessage';

const CONFIRMATION_WORD = 'DELETE';

function DeletionEffects() {
  const {t} = useTranslation();
  return (
    <View className="gap-3">
      <Notice tone="error" message={t('account.deletion.warning')} />
      <DividedCard>
        <DetailRow
          icon="account-remove-outline"
          label={t('account.deletion.removedLabel')}
          value={t('account.deletion.removed')}
        />
        <DetailRow
          icon="close-circle-outline"
          label={t('account.deletion.cancelledLabel')}
          value={t('account.deletion.cancelled')}
        />
        <DetailRow
          icon="archive-outline"
          label={t('account.deletion.keptLabel')}
          value={t('account.deletion.kept')}
        />
      </DividedCard>
    </View>
  );
}

type DeletionFormProps = {onDeleted: () => void; onResponseLost: () => void};

function DeletionForm({onDeleted, onResponseLost}: DeletionFormProps) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const [deleteAccount, {isLoading, error}] = useDeleteAccountMutation();
  const [confirmationText, setConfirmationText] = useState('');

  async function submitDeletion() {
    const result = await deleteAccount();
    if (!result.error) {
      onDeleted();
    } else if (hasErrorCode(result.error, 'unreachable')) {
      onResponseLost();
    }
  }

  return (
    <ScrollContent>
      <DeletionEffects />
      <View className="gap-4">
        <TextField
          label={t('account.deletion.confirmLabel', {word: CONFIRMATION_WORD})}
          value={confirmationText}
          onChangeText={setConfirmationText}
          error={error && getErrorMessage(error)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {isOffline && <Notice message={t('account.deletion.offline')} />}
        <Button
          variant="destructive"
          label={t('account.deletion.submit')}
          isDisabled={isOffline || confirmationText.trim().toUpperCase() !== CONFIRMATION_WORD}
          isBusy={isLoading}
          onPress={submitDeletion}
        />
      </View>
    </ScrollContent>
  );
}

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [isResponseLost, setIsResponseLost] = useState(false);

  const handleDeleted = useCallback(() => {
    dispatch(endSession());
    dispatch(showToast({tone: 'success', title: t('account.deletion.done')}));
    // A new Tabs route opens on Shop, with no history in any tab.
    navigation.reset({index: 0, routes: [{name: 'Tabs'}]});
  }, [dispatch, navigation, t]);

  // Deletion revokes the session, which confirms a request whose response was lost.
  useEffect(() => {
    if (isResponseLost && !isSignedIn) {
      handleDeleted();
    }
  }, [isResponseLost, isSignedIn, handleDeleted]);

  return (
    <Screen header={t('account.deletion.title')}>
      <SignInGate>
        <DeletionForm onDeleted={handleDeleted} onResponseLost={() => setIsResponseLost(true)} />
      </SignInGate>
    </Screen>
  );
}
