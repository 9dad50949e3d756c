import {StackActions, useNavigation} from '@react-navigation/native';
import {useRef} from 'react';

import {buildOrderInput, type CollectionDetails} from '@/features/cart/buildOrderInput';
import {selectOrderableLines} from '@/features/cart/cartSlice';
import {sendWithIdempotencyKey} from '@/features/idempotency/idempotencySlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {ordersApi, useSubmitOrderMutation} from '@/services/ordersApi';

/** Returns a function that submits the cart as displayed. It rejects with the API's error. */
export function useOrderSubmission(): (details: CollectionDetails) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const lines = useAppSelector(selectOrderableLines);
  const [submitOrder] = useSubmitOrderMutation();
  // A second tap can arrive before the render that disables the button.
  const isSubmitting = useRef(false);

  return async details => {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    try {
      const orderInput = buildOrderInput(lines, details);
      const order = await dispatch(
        sendWithIdempotencyKey('order', key =>
          submitOrder({'Idempotency-Key': key, orderInput}).unwrap(),
        ),
      );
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
    } finally {
      isSubmitting.current = false;
    }
  };
}
