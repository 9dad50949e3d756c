import type {ReactElement, ReactNode} from 'react';
import type {RefreshControlProps} from 'react-native';

import {QueryView} from '@/components/QueryView';
import {selectStoredOrder} from '@/features/orders/ordersSlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {useRefreshControl} from '@/hooks/useRefreshControl';
import type {Order} from '@/services/generatedApi';
import {useGetOrderQuery} from '@/services/ordersApi';

type Props = {
  orderId: string;
  skeleton: ReactNode;
  children: (order: Order, refreshControl: ReactElement<RefreshControlProps>) => ReactNode;
};

/** Fetches an order and renders its newest known copy, which may have come from the Orders list. */
export function OrderQueryView({orderId, skeleton, children}: Props) {
  const query = useGetOrderQuery({orderId});
  const storedOrder = useAppSelector(state => selectStoredOrder(state, orderId));
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <QueryView
      query={{...query, currentData: storedOrder ?? query.currentData}}
      skeleton={skeleton}>
      {order => children(order, refreshControl)}
    </QueryView>
  );
}
