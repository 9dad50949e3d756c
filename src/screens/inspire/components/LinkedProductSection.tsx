import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Notice} from '@/components/Notice';
import {ProductRail} from '@/components/ProductRail';
import {RetryNotice} from '@/components/RetryNotice';
import {Section} from '@/components/Section';
import {Skeleton} from '@/components/Skeleton';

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
      return <RetryNotice error={error} onRetry={refetch} />;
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
