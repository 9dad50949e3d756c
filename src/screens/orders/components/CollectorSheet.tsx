import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {BottomSheet} from '@/components/BottomSheet';
import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {Notice} from '@/components/Notice';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {MAX_COLLECTOR_NAME_LENGTH} from '@/features/orders/orderLimits';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {hasErrorCode} from '@/services/apiError';
import type {Order} from '@/services/generatedApi';
import {getErrorMessage} from '@/services/getErrorMessage';
import {useUpdateOrderMutation} from '@/services/ordersApi';

type Props = {order: Order; isOpen: boolean; onClose: () => void};

/** The form state is outside the sheet's children, so closing the sheet keeps the typed name. */
export function CollectorSheet({order, isOpen, onClose}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [updateOrder, {isLoading}] = useUpdateOrderMutation();
  const form = useForm({values: {collectorName: order.collector_name ?? ''}});

  const saveCollector = form.handleSubmit(async ({collectorName}) => {
    const orderChanges = {collector_name: collectorName.trim() || null};
    const {error} = await updateOrder({orderId: order.id, orderChanges});
    if (!error) {
      onClose();
      dispatch(showToast({tone: 'success', title: t('orders.collector.saved')}));
    } else if (hasErrorCode(error, 'order_closed')) {
      onClose();
      const message = t('orders.collector.orderClosed');
      dispatch(showToast({tone: 'warning', title: t('orders.collector.notSaved'), message}));
    } else {
      form.setError('collectorName', {message: getErrorMessage(error)});
    }
  });

  return (
    <BottomSheet title={t('orders.collector.sheetTitle')} isOpen={isOpen} onClose={onClose}>
      <AppText className="px-1">{t('orders.collector.help')}</AppText>
      <FormTextField
        control={form.control}
        name="collectorName"
        label={t('orders.collector.nameLabel')}
        maxLength={MAX_COLLECTOR_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={isOffline || isLoading ? undefined : () => saveCollector()}
      />
      {isOffline && <Notice message={t('orders.collector.offline')} />}
      <Button
        label={t('orders.collector.save')}
        isDisabled={isOffline}
        isBusy={isLoading}
        onPress={saveCollector}
      />
    </BottomSheet>
  );
}
