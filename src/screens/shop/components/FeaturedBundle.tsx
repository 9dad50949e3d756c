import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PressableCard} from '@/components/Card';
import {IconTile} from '@/components/IconTile';
import {RemoteImage} from '@/components/RemoteImage';
import {Skeleton} from '@/components/Skeleton';
import type {BundleListing} from '@/services/generatedApi';

export function FeaturedBundle({bundle}: {bundle: BundleListing}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableCard
      className="aspect-[4/3]"
      onPress={() => navigation.navigate('BundleDetail', {bundleId: bundle.id})}>
      <RemoteImage url={bundle.thumbnail_url} className="flex-1" />
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1">
          <AppText variant="label" color="accent-text">
            {t('shop.featuredBundle')}
          </AppText>
          <AppText variant="count" numberOfLines={1}>
            {bundle.title}
          </AppText>
        </View>
        <IconTile icon="arrow-right" />
      </View>
    </PressableCard>
  );
}

export function FeaturedBundleSkeleton() {
  return <Skeleton className="aspect-[4/3] rounded-card" />;
}
