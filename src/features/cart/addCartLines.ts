import type {Dispatch} from '@reduxjs/toolkit';
import {t} from 'i18next';

import {showToast, type Toast} from '@/features/toast/toastSlice';
import type {Product} from '@/services/generatedApi';

import {createProductSnapshot, getMaxQty, getOrderableQty, MAX_LINE_COUNT} from './cartLine';
import {type CartRootState, selectCartLine, selectCartLines, upsertCartLine} from './cartSlice';

type CartAddition = {product: Product; qty: number; bundleId?: string};

function buildResultToast(addedUnitCount: number, warnings: string[]): Toast {
  const title =
    addedUnitCount > 0 ? t('cart.added', {count: addedUnitCount}) : t('cart.nothingAdded');
  return warnings.length > 0
    ? {tone: 'warning', title, message: warnings.join('\n')}
    : {tone: 'success', title};
}

/**
 * Merges `additions` into the cart at current prices, and shows a toast that names what was
 * skipped or reduced. `withdrawnNames` lists the requested products that the shop does not return.
 */
export function addCartLines(additions: CartAddition[], withdrawnNames: string[] = []) {
  return (dispatch: Dispatch, getState: () => CartRootState): {addedUnitCount: number} => {
    const warnings: string[] = withdrawnNames.map(name => t('cart.skippedWithdrawn', {name}));
    let addedUnitCount = 0;

    for (const {product, qty, bundleId} of additions) {
      const {name} = product;
      const maxQty = getMaxQty(product);
      const existingLine = selectCartLine(getState(), product.id);
      if (maxQty === 0) {
        warnings.push(t(product.active ? 'cart.skippedSoldOut' : 'cart.skippedWithdrawn', {name}));
        continue;
      }
      if (!existingLine && selectCartLines(getState()).length >= MAX_LINE_COUNT) {
        warnings.push(t('cart.skippedCartFull', {name, maxLineCount: MAX_LINE_COUNT}));
        continue;
      }

      const previousQty = existingLine ? Math.min(getOrderableQty(existingLine), maxQty) : 0;
      const mergedQty = Math.min(previousQty + qty, maxQty);
      if (mergedQty < previousQty + qty) {
        warnings.push(t('cart.reduced', {name, maxQty}));
      }
      addedUnitCount += mergedQty - previousQty;
      dispatch(
        upsertCartLine({
          product_id: product.id,
          qty: mergedQty,
          added_price_pesewas: product.price_pesewas,
          bundle_id: bundleId ?? existingLine?.bundle_id,
          product: createProductSnapshot(product),
        }),
      );
    }

    dispatch(showToast(buildResultToast(addedUnitCount, warnings)));
    return {addedUnitCount};
  };
}
