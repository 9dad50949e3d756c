import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {AvailabilityBadge} from '@/components/AvailabilityBadge';
import {FavouriteButton} from '@/components/FavouriteButton';
import {QuantityStepper} from '@/components/QuantityStepper';
import {ScrollContent} from '@/components/ScrollContent';
import {Section} from '@/components/Section';
import {SubtotalBar} from '@/components/SubtotalBar';
import {addCartLines} from '@/features/cart/addCartLines';
import {getMaxQty} from '@/features/cart/cartLine';
import {useAppDispatch} from '@/hooks/storeHooks';
import {FitSection} from '@/screens/spaces/components/FitSection';
import type {BundleSummary, Product} from '@/services/generatedApi';
import {formatPesewas} from '@/utils/money';

import {ContainingBundles} from './ContainingBundles';
import {ProductCarousel} from './ProductCarousel';
import {ProductSpecifications} from './ProductSpecifications';

export function ProductDetails({product, bundles}: {product: Product; bundles: BundleSummary[]}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [selectedQty, setSelectedQty] = useState(1);
  const maxQty = getMaxQty(product);
  const qty = Math.max(1, Math.min(selectedQty, maxQty));

  return (
    <>
      <ScrollContent
        hero={
          <View>
            <ProductCarousel product={product} />
            <FavouriteButton product={product} />
          </View>
        }>
        <View className="gap-2">
          <AppText role="heading" variant="title">
            {product.name}
          </AppText>
          <View className="flex-row flex-wrap items-center justify-between gap-3">
            <View className="gap-1">
              <AppText variant="amount" color="accent-text">
                {formatPesewas(product.price_pesewas)}
              </AppText>
              <AvailabilityBadge product={product} />
            </View>
            {maxQty > 0 && (
              <QuantityStepper
                productName={product.name}
                qty={qty}
                maxQty={maxQty}
                onChange={setSelectedQty}
              />
            )}
          </View>
        </View>
        <ProductSpecifications product={product} />
        {product.description !== '' && (
          <Section title={t('shop.description')}>
            <AppText>{product.description}</AppText>
          </Section>
        )}
        <FitSection product={product} />
        {bundles.length > 0 && <ContainingBundles bundles={bundles} />}
      </ScrollContent>
      <SubtotalBar
        label={t('shop.total')}
        amountPesewas={product.price_pesewas * qty}
        action={{
          label: t('shop.addToCartLabel'),
          isDisabled: maxQty === 0,
          onPress: () => dispatch(addCartLines([{product, qty}])),
        }}
      />
    </>
  );
}
