import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {selectLatestCodeRequest} from '@/features/codeRequest/codeRequestSlice';
import {isCodeExpired} from '@/features/codeRequest/deadlines';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {useAppSelector} from '@/hooks/storeHooks';

import {CodeStep} from './components/CodeStep';
import {PhoneStep} from './components/PhoneStep';
import {SignInBenefits} from './components/SignInBenefits';

export function SignInScreen() {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const codeRequest = useAppSelector(selectLatestCodeRequest);
  const [step, setStep] = useState<'phone' | 'code'>(
    codeRequest && !isCodeExpired(codeRequest) ? 'code' : 'phone',
  );

  return (
    <Screen header={t('auth.title')}>
      <ScrollContent>
        {isOffline && <Notice message={t('auth.offline')} />}
        {step === 'phone' && (
          <>
            <PhoneStep latestRequest={codeRequest} onCodeSent={() => setStep('code')} />
            <SignInBenefits />
          </>
        )}
        {step === 'code' && codeRequest && (
          <CodeStep codeRequest={codeRequest} onChangeNumber={() => setStep('phone')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
