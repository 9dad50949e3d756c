import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Notice} from '@/components/Notice';
import {ProductLineList} from '@/components/ProductLineList';
import {RemoteImage} from '@/components/RemoteImage';
import {ScrollContent} from '@/components/ScrollContent';
import {Section} from '@/components/Section';
import {SubtotalBar} from '@/components/SubtotalBar';
import {addCartLines} from '@/features/cart/addCartLines';
import {countAvailableItems} from '@/features/cart/cartLine';
import {useAppDispatch} from '@/hooks/storeHooks';
import type {Bundle} from '@/services/generatedApi';

export function BundleDetails({bundle}: {bundle: Bundle}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const availableCount = countAvailableItems(bundle.items);

  function addBundle() {
    dispatch(
      addCartLines(bundle.items.map(({product, qty}) => ({product, qty, bundleId: bundle.id}))),
    );
  }

  return (
    <>
      <ScrollContent
        hero={
          <RemoteImage
            url={bundle.cover_url}
            previewUrl={bundle.thumbnail_url}
            className="aspect-[4/3] w-full"
          />
        }>
        <View className="gap-1">
          <AppText variant="label">
            {t('bundles.summary', {roomType: bundle.room_type, count: bundle.item_count})}
          </AppText>
          <AppText role="heading" variant="title">
            {bundle.title}
          </AppText>
          <AppText color="muted">{bundle.description}</AppText>
        </View>
        <Section title={t('bundles.contents')}>
          {availableCount < bundle.items.length && (
            <Notice
              message={t(availableCount > 0 ? 'bundles.someUnavailable' : 'bundles.noneAvailable')}
            />
          )}
          <ProductLineList items={bundle.items} />
        </Section>
      </ScrollContent>
      <SubtotalBar
        label={t('bundles.total')}
        amountPesewas={bundle.total_pesewas}
        action={{label: t('bundles.add'), isDisabled: availableCount === 0, onPress: addBundle}}
      />
    </>
  );
}
