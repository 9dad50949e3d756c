import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {matchesDesignRequestInput} from '@/features/designRequests/designRequest';
import {clearDraft} from '@/features/designRequests/designRequestDraftSlice';
import {sendWithIdempotencyKey} from '@/features/idempotency/idempotencySlice';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch} from '@/hooks/storeHooks';
import {upsertCachedRequest, useSubmitDesignRequestMutation} from '@/services/designRequestsApi';
import type {DesignRequest, DesignRequestInput} from '@/services/generatedApi';

import {useOpenMyRequests} from './useOpenMyRequests';

/** `replayed`: the server returned an earlier request, whose values differ from those just sent. */
export type Submission =
  {status: 'idle' | 'sending' | 'replayed'} | {status: 'failed'; error: unknown};

export function useDesignRequestSubmission(): {
  submission: Submission;
  sendRequest: (input: DesignRequestInput) => Promise<void>;
} {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openMyRequests = useOpenMyRequests();
  const [submitDesignRequest] = useSubmitDesignRequestMutation();
  const [submission, setSubmission] = useState<Submission>({status: 'idle'});
  // A second tap can arrive before the render that disables the button.
  const isSending = useRef(false);

  function completeSubmission(request: DesignRequest) {
    dispatch(clearDraft());
    dispatch(showToast({tone: 'success', title: t('designRequests.sentTitle')}));
    if (navigation.isFocused()) {
      openMyRequests({requestId: request.id});
    }
  }

  async function sendRequest(input: DesignRequestInput) {
    if (isSending.current) {
      return;
    }
    isSending.current = true;
    setSubmission({status: 'sending'});
    try {
      const request = await dispatch(
        sendWithIdempotencyKey('designRequest', key =>
          submitDesignRequest({'Idempotency-Key': key, designRequestInput: input}).unwrap(),
        ),
      );
      dispatch(upsertCachedRequest(request));
      if (matchesDesignRequestInput(request, input)) {
        completeSubmission(request);
      } else {
        setSubmission({status: 'replayed'});
      }
    } catch (error) {
      setSubmission({status: 'failed', error});
    } finally {
      isSending.current = false;
    }
  }

  return {submission, sendRequest};
}
