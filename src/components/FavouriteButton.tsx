import type {Product} from '@/services/generatedApi';

/** The heart in the top right corner of its parent. */
export function FavouriteButton(_props: {product: Product}) {
  return null;
}
