import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DetailRow} from '@/components/DetailRow';
import {IconButton} from '@/components/IconButton';
import {isOrderOpen} from '@/features/orders/orderStatus';
import type {Order} from '@/services/generatedApi';

import {CollectorSheet} from './CollectorSheet';

export function CollectorRow({order}: {order: Order}) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <DetailRow
          icon="account-outline"
          label={t('orders.collector.label')}
          value={order.collector_name ?? t('orders.collector.unnamed')}
        />
      </View>
      {isOrderOpen(order) && (
        <View className="-ml-4 pr-2">
          <IconButton
            icon="pencil-outline"
            color="accent-text"
            label={t('orders.collector.change')}
            onPress={() => setIsSheetOpen(true)}
          />
          <CollectorSheet
            order={order}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
          />
        </View>
      )}
    </View>
  );
}
