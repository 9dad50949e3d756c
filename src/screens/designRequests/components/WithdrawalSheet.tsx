import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch} from '@/hooks/storeHooks';
import {upsertCachedRequest, useCloseDesignRequestMutation} from '@/services/designRequestsApi';
import {getErrorMessage} from '@/services/getErrorMessage';

type Props = {requestId: string | null; onClose: () => void};

/** Confirms and sends a withdrawal. It is open while `requestId` is set. */
export function WithdrawalSheet({requestId, onClose}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [closeDesignRequest, {isLoading}] = useCloseDesignRequestMutation();

  async function withdrawRequest() {
    if (requestId === null) {
      return;
    }
    try {
      dispatch(upsertCachedRequest(await closeDesignRequest({requestId}).unwrap()));
      dispatch(showToast({tone: 'success', title: t('designRequests.withdrawn')}));
    } catch (error) {
      const message = getErrorMessage(error);
      dispatch(showToast({tone: 'error', title: t('designRequests.withdrawFailed'), message}));
    }
    onClose();
  }

  return (
    <ConfirmationSheet
      title={t('designRequests.withdrawTitle')}
      message={t('designRequests.withdrawMessage')}
      confirmAction={{
        label: t('designRequests.confirmWithdraw'),
        isBusy: isLoading,
        onPress: withdrawRequest,
      }}
      dismissLabel={t('designRequests.keep')}
      isOpen={requestId !== null}
      onClose={onClose}
    />
  );
}
