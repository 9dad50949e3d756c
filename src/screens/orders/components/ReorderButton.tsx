import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, type ButtonProps} from '@/components/Button';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {reorderLines} from '@/features/orders/reorderLines';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import type {Order} from '@/services/generatedApi';
import {getErrorMessage} from '@/services/getErrorMessage';

export function ReorderButton({order, variant}: {order: Order; variant: ButtonProps['variant']}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    setIsBusy(true);
    try {
      const {addedUnitCount} = await dispatch(reorderLines(order.lines));
      // On a slow connection the customer may have moved to another screen by now.
      if (addedUnitCount > 0 && navigation.isFocused()) {
        navigation.navigate('Tabs', {screen: 'CartTab', params: {screen: 'Cart', pop: true}});
      }
    } catch (error) {
      const title = t('orders.reorderFailed');
      dispatch(showToast({tone: 'error', title, message: getErrorMessage(error)}));
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <Button
      variant={variant}
      icon="cart-plus"
      label={t('orders.reorder')}
      isDisabled={isOffline}
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
}
