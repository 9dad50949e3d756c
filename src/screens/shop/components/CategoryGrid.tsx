import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PressableCard} from '@/components/Card';
import {RemoteImage} from '@/components/RemoteImage';
import {Section} from '@/components/Section';
import type {Category} from '@/services/generatedApi';

export function CategoryGrid({categories}: {categories: Category[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('shop.categories')}>
      <View className="-m-1.5 flex-row flex-wrap">
        {categories.map(({id, name, slug, thumbnail_url}) => (
          <View key={id} className="w-[33.3%] p-1.5">
            <PressableCard
              className="grow"
              onPress={() => navigation.navigate('ProductList', {title: name, categorySlug: slug})}>
              <RemoteImage url={thumbnail_url} className="aspect-square w-full" />
              <View className="grow justify-center px-1 py-2">
                <AppText variant="badge" numberOfLines={2} className="text-center">
                  {name}
                </AppText>
              </View>
            </PressableCard>
          </View>
        ))}
      </View>
    </Section>
  );
}
