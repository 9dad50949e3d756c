import {useTranslation} from 'react-i18next';

import type {Product} from '@/services/generatedApi';

import {Badge} from './Badge';

const TONES = {
  in_stock: 'success',
  low_stock: 'warning',
  out_of_stock: 'error',
  withdrawn: 'error',
} as const;

export function AvailabilityBadge({product}: {product: Product}) {
  const {t} = useTranslation();
  const availability = product.active ? product.availability : 'withdrawn';
  return <Badge label={t(`common.availability.${availability}`)} tone={TONES[availability]} />;
}
