import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PressableCard} from '@/components/Card';
import {RemoteImage} from '@/components/RemoteImage';
import type {BundleListing} from '@/services/generatedApi';
import {formatPesewas} from '@/utils/money';

export function BundleCard({bundle}: {bundle: BundleListing}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableCard onPress={() => navigation.navigate('BundleDetail', {bundleId: bundle.id})}>
      <RemoteImage url={bundle.thumbnail_url} className="aspect-[4/3] w-full" />
      <View className="gap-1 p-4">
        <AppText variant="label">
          {t('bundles.summary', {roomType: bundle.room_type, count: bundle.item_count})}
        </AppText>
        <AppText variant="section" numberOfLines={2}>
          {bundle.title}
        </AppText>
        <AppText variant="price">{formatPesewas(bundle.total_pesewas)}</AppText>
      </View>
    </PressableCard>
  );
}
