import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {DividedCard} from '@/components/DividedCard';
import {Notice} from '@/components/Notice';
import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {ShowroomSummary} from '@/components/ShowroomSummary';
import {SignInGate} from '@/components/SignInGate';
import {CardListSkeleton} from '@/components/Skeleton';
import {StatusMessage} from '@/components/StatusMessage';
import {selectUnitCount} from '@/features/cart/cartSlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {useFirstPermissionRequest} from '@/hooks/useNotificationPermission';
import {useOpenInAccountTab} from '@/hooks/useOpenInAccountTab';
import {useOpenShop} from '@/hooks/useOpenShop';
import type {ScreenProps} from '@/screens/ScreenProps';
import type {Order} from '@/services/generatedApi';
import {useGetOrderQuery} from '@/services/ordersApi';
import {formatPesewas} from '@/utils/money';

function OrderReceipt({order}: {order: Order}) {
  const {t} = useTranslation();
  return (
    <DividedCard>
      <View className="items-center gap-1 p-4">
        <AppText variant="label">{t('checkout.orderNumber')}</AppText>
        <AppText variant="amount" color="accent-text" selectable>
          {order.number}
        </AppText>
      </View>
      <View className="items-center gap-1 p-4">
        <AppText variant="strong">{t('checkout.payAtCollection')}</AppText>
        <AppText variant="total" className="text-center">
          {formatPesewas(order.subtotal_pesewas)}
        </AppText>
      </View>
      <View className="p-4">
        <ShowroomSummary showroom={order.showroom} />
      </View>
    </DividedCard>
  );
}

function OrderConfirmation({orderId}: {orderId: string}) {
  const {t} = useTranslation();
  const openInAccountTab = useOpenInAccountTab();
  const openShop = useOpenShop();
  const query = useGetOrderQuery({orderId});
  const remainingUnitCount = useAppSelector(selectUnitCount);
  useFirstPermissionRequest();

  function openOrder() {
    openInAccountTab({screen: 'OrderDetail', params: {orderId}});
  }

  return (
    <QueryView query={query} skeleton={<CardListSkeleton cardClassName="h-32" />}>
      {order => (
        <ScrollContent>
          <StatusMessage
            icon="check-bold"
            tone="success"
            title={t('checkout.thanks')}
            help={t('checkout.readyPromise')}
          />
          <OrderReceipt order={order} />
          {remainingUnitCount > 0 && <Notice message={t('checkout.itemsLeftInCart')} />}
          <View className="gap-3">
            <Button label={t('checkout.viewOrder')} onPress={openOrder} />
            <Button variant="outline" label={t('checkout.continueShopping')} onPress={openShop} />
          </View>
        </ScrollContent>
      )}
    </QueryView>
  );
}

export function OrderConfirmationScreen({route}: ScreenProps<'OrderConfirmation'>) {
  const {t} = useTranslation();
  return (
    <Screen header={t('checkout.confirmationTitle')}>
      <SignInGate>
        <OrderConfirmation orderId={route.params.orderId} />
      </SignInGate>
    </Screen>
  );
}
