import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {formatPesewas} from '@/utils/money';

type Props = {totalPesewas: number; budgetPesewas: number};

export function BudgetComparison({totalPesewas, budgetPesewas}: Props) {
  const {t} = useTranslation();
  const isOverBudget = totalPesewas > budgetPesewas;
  const differenceKey = isOverBudget ? 'designRequests.overBudget' : 'designRequests.underBudget';
  const usedPercent = Math.min(100, (totalPesewas / budgetPesewas) * 100);
  return (
    <View accessible className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="label">{t('designRequests.picksTotal')}</AppText>
        <AppText variant="amount">{formatPesewas(totalPesewas)}</AppText>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-placeholder">
        <View
          style={{width: `${usedPercent}%`}}
          className={`h-2 rounded-full ${isOverBudget ? 'bg-warning' : 'bg-success'}`}
        />
      </View>
      <AppText variant="chip" color={isOverBudget ? 'warning' : 'success'}>
        {t(totalPesewas === budgetPesewas ? 'designRequests.onBudget' : differenceKey, {
          difference: formatPesewas(Math.abs(totalPesewas - budgetPesewas)),
          budget: formatPesewas(budgetPesewas),
        })}
      </AppText>
    </View>
  );
}
