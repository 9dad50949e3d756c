import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/Card';
import {IconButton} from '@/components/IconButton';
import {LineText} from '@/components/LineSummary';
import {ProductLink} from '@/components/ProductLink';
import {QuantityStepper} from '@/components/QuantityStepper';
import {RemoteImage} from '@/components/RemoteImage';
import {type CartLine, getMaxQty, getOrderableQty} from '@/features/cart/cartLine';
import {setCartLineQty} from '@/features/cart/cartSlice';
import {useAppDispatch} from '@/hooks/storeHooks';

import {CartLineNotices} from './CartLineNotices';

type Props = {line: CartLine; onRemove: (line: CartLine) => void};

export const CartLineCard = memo(({line, onRemove}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {product, product_id: productId} = line;
  const orderableQty = getOrderableQty(line);
  const maxQty = getMaxQty(product);
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-start gap-3">
        <ProductLink productId={productId} isRedundant className="w-[28%]">
          <RemoteImage url={product.thumbnail_url} className="aspect-square rounded-field" />
        </ProductLink>
        <View className="flex-1 gap-2">
          <ProductLink productId={productId}>
            <LineText
              name={product.name}
              unitPricePesewas={product.price_pesewas}
              qty={orderableQty}
            />
          </ProductLink>
          <View className="flex-row items-center">
            {maxQty > 0 && (
              <QuantityStepper
                productName={product.name}
                qty={orderableQty}
                maxQty={maxQty}
                onChange={qty => dispatch(setCartLineQty({productId, qty}))}
              />
            )}
            <View className="-mr-2 flex-1 items-end">
              <IconButton
                icon="trash-can-outline"
                label={t('cart.remove', {name: product.name})}
                onPress={() => onRemove(line)}
              />
            </View>
          </View>
        </View>
      </View>
      <CartLineNotices line={line} />
    </Card>
  );
});
