import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {selectIsSignedIn} from '@/features/session/sessionSlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {hasErrorCode, isRefusal} from '@/services/apiError';
import {getErrorMessage} from '@/services/getErrorMessage';

import type {Submission} from '../useDesignRequestSubmission';
import {useOpenMyRequests} from '../useOpenMyRequests';

function MyRequestsNotice({message}: {message: string}) {
  const {t} = useTranslation();
  const openMyRequests = useOpenMyRequests();
  return (
    <>
      <Notice tone="warning" message={message} />
      <Button variant="outline" label={t('designRequests.title')} onPress={openMyRequests} />
    </>
  );
}

function FailureNotice({error}: {error: unknown}) {
  const {t} = useTranslation();
  if (hasErrorCode(error, 'too_many_open_requests')) {
    return <MyRequestsNotice message={getErrorMessage(error)} />;
  }
  return isRefusal(error) ? (
    <Notice tone="error" message={getErrorMessage(error)} />
  ) : (
    <Notice tone="warning" message={t('designRequests.outcomeUnknown')} />
  );
}

/** Explains the result of the last submission, or else what sending will need. */
export function DesignRequestNotice({submission}: {submission: Submission}) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isSignedIn = useAppSelector(selectIsSignedIn);

  // A session that ends while the request is pending aborts it, and an abort has no error code.
  if (submission.status === 'failed' && !isSignedIn) {
    return <Notice tone="error" message={t('errors.unauthorized')} />;
  }
  if (submission.status === 'failed') {
    return <FailureNotice error={submission.error} />;
  }
  if (submission.status === 'replayed') {
    return <MyRequestsNotice message={t('designRequests.earlierRequestReceived')} />;
  }
  if (isOffline) {
    return <Notice message={t('designRequests.sendOffline')} />;
  }
  return isSignedIn ? null : <Notice message={t('designRequests.signInHelp')} />;
}
