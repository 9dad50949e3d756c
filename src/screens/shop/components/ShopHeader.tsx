import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {SearchFieldButton} from '@/components/SearchField';

export function ShopHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-1 gap-2 pb-2">
      <View className="flex-row items-center justify-between gap-3">
        <AppText role="heading" variant="total" color="on-accent">
          {t('common.appName')}
        </AppText>
        <AppText variant="chip" color="on-accent" className="shrink text-right">
          {t('shop.tagline')}
        </AppText>
      </View>
      <SearchFieldButton onPress={() => navigation.navigate('Search')} />
    </View>
  );
}
