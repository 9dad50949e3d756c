import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {checkFit, formatFit} from '@/features/spaces/fit';
import type {Space} from '@/features/spaces/spacesSlice';
import {useChangeAnnouncement} from '@/hooks/useAnnouncement';
import type {Product} from '@/services/generatedApi';
import {AXES} from '@/utils/dimensions';

import {FitOutline} from './FitOutline';

const STATUS_STYLES = {
  fits: {tone: 'success', icon: 'check-circle-outline'},
  too_large: {tone: 'error', icon: 'close-circle-outline'},
  unknown: {tone: 'warning', icon: 'help-circle-outline'},
} as const;

function LengthComparison({productCm, spaceCm}: Record<'productCm' | 'spaceCm', number | null>) {
  const {t} = useTranslation();
  if (spaceCm === null) {
    return <AppText color="muted">{t('spaces.fit.unchecked')}</AppText>;
  }
  if (productCm === null) {
    return <AppText color="warning">{t('spaces.fit.unknownLength')}</AppText>;
  }
  return (
    <AppText color={productCm > spaceCm ? 'error' : 'foreground'}>
      {t('spaces.fit.comparison', {productCm, spaceCm})}
    </AppText>
  );
}

export function FitVerdict({product, space}: {product: Product; space: Space}) {
  const {t} = useTranslation();
  const fit = checkFit(product, space);
  const {tone, icon} = STATUS_STYLES[fit.status];
  const verdict = formatFit(fit, space.name);
  useChangeAnnouncement(verdict);
  return (
    <View className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <AppText variant="strong" color={tone} className="flex-1">
          {verdict}
        </AppText>
      </View>
      <View className="flex-row items-center gap-4">
        <FitOutline product={product} space={space} tone={tone} />
        <View className="flex-1 gap-3">
          {AXES.map(axis => (
            <View key={axis} accessible>
              <AppText variant="label">{t(`spaces.axes.${axis}`)}</AppText>
              <LengthComparison productCm={product[axis]} spaceCm={space[axis]} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
