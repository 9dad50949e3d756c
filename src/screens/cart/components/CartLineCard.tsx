import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/Card';
import {IconButton} from '@/components/IconButton';
import {ProductLink} from '@/components/ProductLink';
import {QuantityStepper} from '@/components/QuantityStepper';
import {type CartLine, getMaxQty, getOrderableQty} from '@/features/cart/cartLine';
import {removeCartLine, setCartLineQty} from '@/features/cart/cartSlice';
import {useAppDispatch} from '@/hooks/storeHooks';

import {CartLineSummary} from './CartLineSummary';

export const CartLineCard = memo(({line}: {line: CartLine}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {product, product_id: productId} = line;
  const maxQty = getMaxQty(product);
  return (
    <Card className="gap-2 p-3">
      <ProductLink productId={productId}>
        <CartLineSummary line={line} />
      </ProductLink>
      <View className="flex-row items-center justify-between">
        <View className="w-[72px] items-center">
          <IconButton
            icon="trash-can-outline"
            label={t('cart.remove', {name: product.name})}
            onPress={() => dispatch(removeCartLine(productId))}
          />
        </View>
        {maxQty > 0 && (
          <QuantityStepper
            productName={product.name}
            qty={getOrderableQty(line)}
            maxQty={maxQty}
            onChange={qty => dispatch(setCartLineQty({productId, qty}))}
          />
        )}
      </View>
    </Card>
  );
});
