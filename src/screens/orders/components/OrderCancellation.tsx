import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {Notice} from '@/components/Notice';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {canCancelOrder} from '@/features/orders/orderStatus';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {hasErrorCode} from '@/services/apiError';
import type {Order} from '@/services/generatedApi';
import {useCancelOrderMutation} from '@/services/ordersApi';

/** A retry after a lost response is refused this way. */
function isAlreadyCancelled(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_transition') && error.current_status === 'cancelled';
}

function FailureNotice({error}: {error: unknown}) {
  const {t} = useTranslation();
  const reason = hasErrorCode(error, 'invalid_transition') ? 'alreadyConfirmed' : 'outcomeUnknown';
  return <Notice tone="warning" message={t(`orders.cancellation.${reason}`)} />;
}

/** The Cancel button and its confirmation. A refusal stays on screen after the button has gone. */
export function OrderCancellation({order}: {order: Order}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [cancelOrder, {error, isLoading}] = useCancelOrderMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function handleConfirm() {
    const result = await cancelOrder({orderId: order.id});
    setIsSheetOpen(false);
    if (result.data || isAlreadyCancelled(result.error)) {
      dispatch(showToast({tone: 'success', title: t('orders.cancellation.done')}));
    }
  }

  return (
    <>
      {error && !isAlreadyCancelled(error) && <FailureNotice error={error} />}
      {canCancelOrder(order) && (
        <Button
          variant="destructive"
          label={t('orders.cancellation.action')}
          isDisabled={isOffline}
          isBusy={isLoading}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ConfirmationSheet
        title={t('orders.cancellation.title')}
        message={t('orders.cancellation.message')}
        confirmAction={{
          label: t('orders.cancellation.confirm'),
          isBusy: isLoading,
          onPress: handleConfirm,
        }}
        dismissLabel={t('orders.cancellation.dismiss')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
