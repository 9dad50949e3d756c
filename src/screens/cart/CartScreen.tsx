import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';

import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {SubtotalBar} from '@/components/SubtotalBar';
import type {CartLine} from '@/features/cart/cartLine';
import {
  removeCartLine,
  selectCartLines,
  selectSubtotal,
  selectUnitCount,
} from '@/features/cart/cartSlice';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';

import {CartLineCard} from './components/CartLineCard';
import {EmptyCart} from './components/EmptyCart';
import {ShowroomSection} from './components/ShowroomSection';
import {ShowroomSheet} from './components/ShowroomSheet';
import {useCartRefresh} from './useCartRefresh';
import {useShowroomSelection} from './useShowroomSelection';

function CartContents({onRemoveLine}: {onRemoveLine: (line: CartLine) => void}) {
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
      <FlatList
        data={lines}
        keyExtractor={line => line.product_id}
        renderItem={({item}) => (
          <View className="pb-3">
            <CartLineCard line={item} onRemove={onRemoveLine} />
          </View>
        )}
        ListHeaderComponent={
          isOffline ? (
            <View className="pb-3">
              <Notice message={t('cart.offline')} />
            </View>
          ) : null
        }
        ListFooterComponent={
          <View className="pt-3">
            <ShowroomSection selection={selection} onPress={() => setSheetOrigin('section')} />
          </View>
        }
        windowSize={5}
        contentContainerClassName="px-4 pb-12 pt-4"
      />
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
  const dispatch = useAppDispatch();
  const isEmpty = useAppSelector(state => selectCartLines(state).length === 0);
  // The line stays set after the sheet closes, so that its name remains during the animation.
  const [lineToRemove, setLineToRemove] = useState<CartLine>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const requestRemoval = useCallback((line: CartLine) => {
    setLineToRemove(line);
    setIsSheetOpen(true);
  }, []);

  function confirmRemoval(line: CartLine) {
    dispatch(removeCartLine(line.product_id));
    setIsSheetOpen(false);
  }

  return (
    <Screen header={t('cart.title')}>
      {isEmpty ? <EmptyCart /> : <CartContents onRemoveLine={requestRemoval} />}
      {lineToRemove && (
        <ConfirmationSheet
          title={t('cart.removal.title')}
          message={t('cart.removal.message', {name: lineToRemove.product.name})}
          confirmAction={{
            label: t('cart.removal.confirm'),
            onPress: () => confirmRemoval(lineToRemove),
          }}
          dismissLabel={t('cart.removal.dismiss')}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
