import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {type CartLine, getOrderableQty, hasPriceChanged} from '@/features/cart/cartLine';
import {formatPesewas} from '@/utils/money';

/** What has changed about a line's product since it was added. */
export function CartLineNotices({line}: {line: CartLine}) {
  const {t} = useTranslation();
  const {product} = line;
  const qty = getOrderableQty(line);
  return (
    <>
      {qty === 0 && (
        <Notice tone="error" message={t(product.active ? 'cart.soldOut' : 'cart.withdrawn')} />
      )}
      {qty > 0 && qty < line.qty && (
        <Notice tone="warning" message={t('cart.qtyReduced', {stockQty: qty, qty: line.qty})} />
      )}
      {qty > 0 && hasPriceChanged(line) && (
        <Notice
          tone="warning"
          message={t('cart.priceChanged', {
            oldPrice: formatPesewas(line.added_price_pesewas),
            newPrice: formatPesewas(product.price_pesewas),
          })}
        />
      )}
    </>
  );
}
