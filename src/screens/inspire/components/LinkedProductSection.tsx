import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ProductRail} from '@/components/ProductRail';
import {Section} from '@/components/Section';
import {Skeleton} from '@/components/Skeleton';
import {getErrorMessage} from '@/services/getErrorMessage';

import type {LinkedProducts} from '../useLinkedProducts';

type Props = {title: string; linkedProducts: LinkedProducts};

export function LinkedProductSection({title, linkedProducts}: Props) {
  const {t} = useTranslation();
  const {products, isFetching, error, refetch} = linkedProducts;
  const isEmpty = products.length === 0;

  function renderStatus() {
    if (isFetching) {
      return isEmpty && <Skeleton className="h-64 rounded-card" />;
    }
    if (error) {
      return (
        <>
          <Notice tone="warning" message={getErrorMessage(error)} />
          <Button variant="text" label={t('common.retry')} onPress={refetch} />
        </>
      );
    }
    return isEmpty && <Notice message={t('inspire.productsUnavailable')} />;
  }

  return (
    <Section
      title={title}
      action={
        !isEmpty && (
          <AppText variant="supporting">{t('common.itemCount', {count: products.length})}</AppText>
        )
      }>
      {!isEmpty && <ProductRail products={products} />}
      {renderStatus()}
    </Section>
  );
}
