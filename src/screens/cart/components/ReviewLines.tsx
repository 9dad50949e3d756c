import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DividedCard} from '@/components/DividedCard';
import {Section} from '@/components/Section';
import {selectCartLines} from '@/features/cart/cartSlice';
import {useAppSelector} from '@/hooks/storeHooks';

import {CartLineSummary} from './CartLineSummary';

export function ReviewLines() {
  const {t} = useTranslation();
  const lines = useAppSelector(selectCartLines);
  return (
    <Section title={t('checkout.items')}>
      <DividedCard>
        {lines.map(line => (
          <View key={line.product_id} className="p-3">
            <CartLineSummary line={line} />
          </View>
        ))}
      </DividedCard>
    </Section>
  );
}
