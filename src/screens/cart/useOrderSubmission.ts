import {StackActions, useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {buildOrderInput, type CollectionDetails} from '@/features/cart/buildOrderInput';
import {selectOrderableLines} from '@/features/cart/cartSlice';
import {matchesOrderInput} from '@/features/orders/matchesOrderInput';
import {placeOrder} from '@/features/orders/placeOrder';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {hasErrorCode} from '@/services/apiError';
import type {Order} from '@/services/generatedApi';
import {ordersApi} from '@/services/ordersApi';

/**
 * Returns a function that submits the cart as displayed. It rejects with the API's error, except
 * for a 401, which SignInGate shows until the next sign-in.
 */
export function useOrderSubmission(): (details: CollectionDetails) => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const lines = useAppSelector(selectOrderableLines);
  // A second tap can arrive before the render that disables the button.
  const pendingSubmission = useRef<Promise<void> | null>(null);

  function openConfirmation(order: Order) {
    const params = {orderId: order.id};
    dispatch(
      ordersApi.util.upsertQueryEntries([{endpointName: 'getOrder', arg: params, value: order}]),
    );
    if (navigation.isFocused()) {
      // Replacing the screen keeps Back from returning to a submitted review.
      navigation.dispatch(StackActions.replace('OrderConfirmation', params));
    } else {
      navigation.navigate('OrderConfirmation', params);
    }
  }

  async function submitCart(details: CollectionDetails) {
    try {
      const orderInput = buildOrderInput(lines, details);
      const order = await dispatch(placeOrder(orderInput));
      openConfirmation(order);
      if (!matchesOrderInput(order, orderInput)) {
        const message = t('checkout.earlierOrderHelp');
        dispatch(showToast({tone: 'warning', title: t('checkout.earlierOrderTitle'), message}));
      }
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    } finally {
      pendingSubmission.current = null;
    }
  }

  return details => {
    pendingSubmission.current ??= submitCart(details);
    return pendingSubmission.current;
  };
}
