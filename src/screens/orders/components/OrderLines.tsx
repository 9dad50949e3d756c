import {DividedCard} from '@/components/DividedCard';
import {LineSummary} from '@/components/LineSummary';
import {ProductLink} from '@/components/ProductLink';
import type {OrderLine} from '@/services/generatedApi';

export function OrderLines({lines}: {lines: OrderLine[]}) {
  return (
    <DividedCard>
      {lines.map(line => (
        <ProductLink key={line.product_id} productId={line.product_id} className="p-3">
          <LineSummary
            name={line.name_snapshot}
            thumbnailUrl={line.product.thumbnail_url}
            unitPricePesewas={line.unit_price_pesewas}
            qty={line.qty}
          />
        </ProductLink>
      ))}
    </DividedCard>
  );
}
