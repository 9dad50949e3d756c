import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DividedCard} from '@/components/DividedCard';
import {LineSummary} from '@/components/LineSummary';
import {Section} from '@/components/Section';
import {getOrderableQty} from '@/features/cart/cartLine';
import {selectCartLines} from '@/features/cart/cartSlice';
import {useAppSelector} from '@/hooks/storeHooks';

import {CartLineNotices} from './CartLineNotices';

export function ReviewLines() {
  const {t} = useTranslation();
  const lines = useAppSelector(selectCartLines);
  return (
    <Section title={t('checkout.items')}>
      <DividedCard>
        {lines.map(line => (
          <View key={line.product_id} className="gap-2 p-3">
            <LineSummary
              name={line.product.name}
              thumbnailUrl={line.product.thumbnail_url}
              unitPricePesewas={line.product.price_pesewas}
              qty={getOrderableQty(line)}
            />
            <CartLineNotices line={line} />
          </View>
        ))}
      </DividedCard>
    </Section>
  );
}
