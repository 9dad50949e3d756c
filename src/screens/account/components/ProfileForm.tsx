import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {DetailRow} from '@/components/DetailRow';
import {FormTextField} from '@/components/FormTextField';
import {Notice} from '@/components/Notice';
import {ScrollContent} from '@/components/ScrollContent';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {useUpdateProfileMutation} from '@/services/accountApi';
import type {Profile} from '@/services/generatedApi';
import {getErrorMessage} from '@/services/getErrorMessage';
import {formatPhone} from '@/utils/phone';

import {DiscardChangesSheet} from './DiscardChangesSheet';

const MAX_NAME_LENGTH = 80;

export function ProfileForm({profile}: {profile: Profile}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const [updateProfile, {isLoading: isSaving, isSuccess: isSaved}] = useUpdateProfileMutation();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {displayName: profile.display_name ?? ''},
  });

  // An effect, so that DiscardChangesSheet has stopped preventing the removal of the screen.
  useEffect(() => {
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const saveProfile = handleSubmit(async ({displayName}) => {
    try {
      await updateProfile({profileChanges: {display_name: displayName.trim() || null}}).unwrap();
      dispatch(showToast({tone: 'success', title: t('account.editProfile.saved')}));
    } catch (error) {
      setError('displayName', {message: getErrorMessage(error)});
    }
  });

  return (
    <>
      <ScrollContent>
        {isOffline && <Notice message={t('account.editProfile.offline')} />}
        <Card>
          <DetailRow
            icon="cellphone"
            label={t('auth.phoneLabel')}
            value={formatPhone(profile.phone)}>
            <AppText variant="supporting">{t('account.editProfile.phoneHelp')}</AppText>
          </DetailRow>
        </Card>
        <FormTextField
          control={control}
          name="displayName"
          label={t('account.editProfile.nameLabel')}
          placeholder={t('account.editProfile.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={isOffline || isSaving ? undefined : () => saveProfile()}
        />
        <Button
          label={t('account.editProfile.save')}
          isDisabled={isOffline}
          isBusy={isSaving}
          onPress={saveProfile}
        />
      </ScrollContent>
      <DiscardChangesSheet hasChanges={formState.isDirty && !isSaved} />
    </>
  );
}
