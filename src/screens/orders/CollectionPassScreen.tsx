import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Share, View} from 'react-native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SignInGate} from '@/components/SignInGate';
import {Skeleton} from '@/components/Skeleton';
import {buildPassMessage} from '@/features/orders/buildPassMessage';
import {isOrderOpen} from '@/features/orders/orderStatus';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch} from '@/hooks/storeHooks';
import type {ScreenProps} from '@/screens/ScreenProps';
import type {Order} from '@/services/generatedApi';
import {shadows} from '@/theme/shadows';

import {OrderQueryView} from './components/OrderQueryView';
import {PassTicket} from './components/PassTicket';
import {ORDER_STATUS_STYLES} from './orderStatusStyles';

function ShareButton({order}: {order: Order}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  async function handlePress() {
    const title = t('orders.message.title', {number: order.number});
    try {
      // A mail app takes its subject from `title` on Android and from `subject` on iOS.
      await Share.share({title, message: buildPassMessage(order)}, {subject: title});
    } catch {
      dispatch(showToast({tone: 'error', title: t('orders.pass.sendFailed')}));
    }
  }

  return (
    <Button icon="share-variant-outline" label={t('orders.pass.send')} onPress={handlePress} />
  );
}

function ClosedOrderState({order}: {order: Order}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...ORDER_STATUS_STYLES[order.status]}
      title={t(
        order.status === 'collected' ? 'orders.pass.collectedTitle' : 'orders.pass.cancelledTitle',
      )}
      help={t('orders.pass.closedHelp', {number: order.number})}
      action={{label: t('common.goBack'), onPress: navigation.goBack}}
    />
  );
}

export function CollectionPassScreen({route}: ScreenProps<'CollectionPass'>) {
  const {t} = useTranslation();
  return (
    <Screen header={t('orders.pass.title')}>
      <SignInGate>
        <OrderQueryView
          orderId={route.params.orderId}
          skeleton={<Skeleton className="m-4 h-[520px] rounded-bar" />}>
          {(order, refreshControl) =>
            isOrderOpen(order) ? (
              <>
                <ScrollContent refreshControl={refreshControl}>
                  <PassTicket order={order} />
                </ScrollContent>
                <View style={shadows.raised} className="mx-4 -mt-7 mb-3 rounded-card bg-canvas">
                  <ShareButton order={order} />
                </View>
              </>
            ) : (
              <ClosedOrderState order={order} />
            )
          }
        </OrderQueryView>
      </SignInGate>
    </Screen>
  );
}
