import dayjs from 'dayjs';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import type {CodeRequest} from '@/features/codeRequest/codeRequestSlice';
import {getResendTime} from '@/features/codeRequest/deadlines';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {useRequestCodeMutation} from '@/services/accountApi';
import {getErrorMessage} from '@/services/getErrorMessage';
import {normalizePhone} from '@/utils/phone';

import {StepHeading} from './StepHeading';

const MAX_PHONE_TEXT_LENGTH = 40;

type Props = {latestRequest: CodeRequest | null; onCodeSent: () => void};

export function PhoneStep({latestRequest, onCodeSent}: Props) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const [requestCode, {isLoading}] = useRequestCodeMutation();
  const {control, handleSubmit, setError} = useForm({defaultValues: {phoneText: ''}});

  const submitPhone = handleSubmit(async ({phoneText}) => {
    const phone = normalizePhone(phoneText);
    if (phone === null) {
      setError('phoneText', {message: t('auth.phoneInvalid')});
      return;
    }
    const wasJustSent =
      latestRequest?.phone === phone && dayjs().isBefore(getResendTime(latestRequest));
    try {
      if (!wasJustSent) {
        await requestCode({codeRequest: {phone}}).unwrap();
      }
      onCodeSent();
    } catch (error) {
      setError('phoneText', {message: getErrorMessage(error)});
    }
  });

  return (
    <View className="gap-4">
      <StepHeading icon="cellphone" title={t('auth.phoneTitle')} help={t('auth.phoneHelp')} />
      <FormTextField
        control={control}
        name="phoneText"
        label={t('auth.phoneLabel')}
        placeholder={t('auth.phonePlaceholder')}
        maxLength={MAX_PHONE_TEXT_LENGTH}
        autoFocus
        autoComplete="tel"
        inputMode="tel"
        enterKeyHint="send"
        onSubmitEditing={isOffline || isLoading ? undefined : () => submitPhone()}
      />
      <Button
        label={t('auth.sendCode')}
        isDisabled={isOffline}
        isBusy={isLoading}
        onPress={submitPhone}
      />
    </View>
  );
}
