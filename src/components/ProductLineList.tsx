import type {Product} from '@/services/generatedApi';

import {AvailabilityBadge} from './AvailabilityBadge';
import {DividedCard} from './DividedCard';
import {LineSummary} from './LineSummary';
import {ProductLink} from './ProductLink';

/** Products with quantities at current prices. Each row opens its product. */
export function ProductLineList({items}: {items: {product: Product; qty: number}[]}) {
  return (
    <DividedCard>
      {items.map(({product, qty}) => (
        <ProductLink key={product.id} productId={product.id} className="p-3">
          <LineSummary
            name={product.name}
            thumbnailUrl={product.thumbnail_url}
            unitPricePesewas={product.price_pesewas}
            qty={qty}>
            {(!product.active || product.availability !== 'in_stock') && (
              <AvailabilityBadge product={product} />
            )}
          </LineSummary>
        </ProductLink>
      ))}
    </DividedCard>
  );
}
