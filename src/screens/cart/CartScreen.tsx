import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SubtotalBar} from '@/components/SubtotalBar';
import {selectCartLines, selectSubtotal, selectUnitCount} from '@/features/cart/cartSlice';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';

import {CartLineCard} from './components/CartLineCard';
import {EmptyCart} from './components/EmptyCart';
import {ShowroomSection} from './components/ShowroomSection';
import {ShowroomSheet} from './components/ShowroomSheet';
import {useCartRefresh} from './useCartRefresh';
import {useShowroomSelection} from './useShowroomSelection';

function CartContents() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const lines = useAppSelector(selectCartLines);
  const subtotal = useAppSelector(selectSubtotal);
  const unitCount = useAppSelector(selectUnitCount);
  const isOffline = useAppSelector(selectIsOffline);
  const selection = useShowroomSelection();
  const [sheetOrigin, setSheetOrigin] = useState<'section' | 'checkout' | null>(null);
  useCartRefresh();

  const openReview = () => requireSignIn(() => navigation.navigate('ReviewOrder'));

  return (
    <>
      <ScrollContent>
        <View className="gap-3">
          {isOffline && <Notice message={t('cart.offline')} />}
          {lines.map(line => (
            <CartLineCard key={line.product_id} line={line} />
          ))}
        </View>
        <ShowroomSection selection={selection} onPress={() => setSheetOrigin('section')} />
      </ScrollContent>
      <SubtotalBar
        label={t('cart.subtotal')}
        amountPesewas={subtotal}
        action={{
          label: t('cart.checkout'),
          isDisabled: isOffline || unitCount === 0,
          onPress: selection.showroom ? openReview : () => setSheetOrigin('checkout'),
        }}
      />
      <ShowroomSheet
        isOpen={sheetOrigin !== null}
        onClose={() => setSheetOrigin(null)}
        onSelect={sheetOrigin === 'checkout' ? openReview : undefined}
      />
    </>
  );
}

export function CartScreen() {
  const {t} = useTranslation();
  const isEmpty = useAppSelector(state => selectCartLines(state).length === 0);
  return <Screen header={t('cart.title')}>{isEmpty ? <EmptyCart /> : <CartContents />}</Screen>;
}
