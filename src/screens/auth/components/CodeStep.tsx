import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import type {CodeRequest} from '@/features/codeRequest/codeRequestSlice';
import {getResendTime} from '@/features/codeRequest/deadlines';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {startSession} from '@/features/session/sessionSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {useRequestCodeMutation, useVerifyCodeMutation} from '@/services/accountApi';
import {isRefusal} from '@/services/apiError';
import {getErrorMessage} from '@/services/getErrorMessage';
import {formatPhone} from '@/utils/phone';

import {useSecondsUntil} from '../useSecondsUntil';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {StepHeading} from './StepHeading';

type Props = {codeRequest: CodeRequest; onChangeNumber: () => void};

export function CodeStep({codeRequest, onChangeNumber}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const [verifyCode, {isLoading: isVerifying}] = useVerifyCodeMutation();
  const [requestCode, {isLoading: isResending}] = useRequestCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const resendSeconds = useSecondsUntil(getResendTime(codeRequest));
  const {phone} = codeRequest;

  async function submitCode(completeCode: string) {
    try {
      dispatch(
        startSession(await verifyCode({codeVerification: {phone, code: completeCode}}).unwrap()),
      );
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      if (isRefusal(error)) {
        setCode('');
      }
    }
  }

  function handleCodeChange(nextCode: string) {
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH && !isVerifying && !isOffline) {
      submitCode(nextCode);
    }
  }

  async function resendCode() {
    const {error} = await requestCode({codeRequest: {phone}});
    setErrorMessage(error && getErrorMessage(error));
  }

  return (
    <View className="gap-4">
      <StepHeading
        icon="message-lock-outline"
        title={t('auth.codeTitle')}
        help={t('auth.codeHelp', {phone: formatPhone(phone)})}
      />
      <CodeInput code={code} onChange={handleCodeChange} error={errorMessage} />
      <Button
        label={t('auth.verify')}
        isDisabled={isOffline || code.length < CODE_LENGTH}
        isBusy={isVerifying}
        onPress={() => submitCode(code)}
      />
      <View>
        <Button
          variant="text"
          label={
            resendSeconds > 0 ? t('auth.resendIn', {seconds: resendSeconds}) : t('auth.resend')
          }
          isDisabled={isOffline || resendSeconds > 0}
          isBusy={isResending}
          onPress={resendCode}
        />
        <Button variant="text" label={t('auth.changeNumber')} onPress={onChangeNumber} />
      </View>
    </View>
  );
}
