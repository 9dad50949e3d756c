import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {DetailRow} from '@/components/DetailRow';
import {DividedCard} from '@/components/DividedCard';
import type {Product} from '@/services/generatedApi';
import {formatDimensions} from '@/utils/dimensions';

export function ProductSpecifications({product}: {product: Product}) {
  const {t} = useTranslation();
  return (
    <DividedCard>
      <DetailRow
        icon="ruler-square"
        label={t('shop.dimensions')}
        value={formatDimensions(product) ?? t('shop.dimensionsUnknown')}>
        <AppText variant="chip" color="warning">
          {t('shop.dimensionsNotice')}
        </AppText>
      </DetailRow>
      {product.materials ? (
        <DetailRow icon="texture-box" label={t('shop.materials')} value={product.materials} />
      ) : null}
    </DividedCard>
  );
}
