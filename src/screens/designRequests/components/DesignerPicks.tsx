import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ProductLineList} from '@/components/ProductLineList';
import {addCartLines} from '@/features/cart/addCartLines';
import {countAvailableItems} from '@/features/cart/cartLine';
import {useAppDispatch} from '@/hooks/storeHooks';
import type {DesignRequest} from '@/services/generatedApi';

import {BudgetComparison} from './BudgetComparison';

export function DesignerPicks({request}: {request: DesignRequest}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {items} = request;
  const availableCount = countAvailableItems(items);
  return (
    <View className="gap-3">
      <AppText variant="label">{t('designRequests.picks')}</AppText>
      <ProductLineList items={items} />
      {availableCount < items.length && (
        <Notice
          message={t(
            availableCount > 0 ? 'bundles.someUnavailable' : 'designRequests.noPicksAvailable',
          )}
        />
      )}
      {availableCount > 0 && (
        <BudgetComparison
          totalPesewas={request.total_pesewas}
          budgetPesewas={request.budget_pesewas}
        />
      )}
      <Button
        icon="cart-plus"
        label={t('designRequests.addAll')}
        isDisabled={availableCount === 0}
        onPress={() => dispatch(addCartLines(items))}
      />
    </View>
  );
}
