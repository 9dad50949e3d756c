import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ProductRail} from '@/components/ProductRail';
import {Section} from '@/components/Section';
import type {Product} from '@/services/generatedApi';

export function NewArrivals({products}: {products: Product[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = t('shop.newArrivals');
  return (
    <Section
      title={title}
      action={
        <View className="-my-2 -mr-4">
          <Button
            variant="text"
            label={t('shop.seeAll')}
            onPress={() => navigation.navigate('ProductList', {title})}
          />
        </View>
      }>
      <ProductRail products={products} />
    </Section>
  );
}
