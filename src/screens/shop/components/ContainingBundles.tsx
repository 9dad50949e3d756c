import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PressableCard} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {RemoteImage} from '@/components/RemoteImage';
import {Section} from '@/components/Section';
import type {BundleSummary} from '@/services/generatedApi';

export function ContainingBundles({bundles}: {bundles: BundleSummary[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('shop.inBundles')}>
      {bundles.map(bundle => (
        <PressableCard
          key={bundle.id}
          className="flex-row items-center gap-3 p-3"
          onPress={() => navigation.navigate('BundleDetail', {bundleId: bundle.id})}>
          <RemoteImage url={bundle.thumbnail_url} className="h-[72px] w-24 rounded-field" />
          <View className="flex-1 gap-0.5">
            <AppText variant="label">{bundle.room_type}</AppText>
            <AppText variant="strong" numberOfLines={2}>
              {bundle.title}
            </AppText>
          </View>
          <Icon name="chevron-right" color="muted" />
        </PressableCard>
      ))}
    </Section>
  );
}
