import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ProductRail} from '@/components/ProductRail';
import {Section, SectionButton} from '@/components/Section';
import type {Product} from '@/services/generatedApi';

export function NewArrivals({products}: {products: Product[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = t('shop.newArrivals');
  return (
    <Section
      title={title}
      action={
        <SectionButton
          label={t('shop.seeAll')}
          onPress={() => navigation.navigate('ProductList', {title})}
        />
      }>
      <ProductRail products={products} />
    </Section>
  );
}
