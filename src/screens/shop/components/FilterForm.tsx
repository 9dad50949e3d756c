import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Checkbox} from '@/components/Checkbox';
import {FormTextField} from '@/components/FormTextField';
import type {FilterFormValues} from '@/features/productFilters/filterForm';
import type {ProductFilters} from '@/features/productFilters/productFilters';
import type {Space} from '@/features/spaces/spacesSlice';
import {SpaceFilterField} from '@/screens/spaces/components/SpaceFilterField';

type Props = {
  form: UseFormReturn<FilterFormValues, unknown, ProductFilters>;
  onSubmit: () => void;
  onReset: () => void;
  onEditSpace: (space?: Space) => void;
};

export function FilterForm({form, onSubmit, onReset, onEditSpace}: Props) {
  const {t} = useTranslation();
  const {control} = form;
  const {field: inStockField} = useController({control, name: 'isInStockOnly'});
  const {field: spaceField} = useController({control, name: 'spaceId'});
  return (
    <>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTextField
            control={control}
            name="minPricePesewas"
            label={t('shop.filters.minPrice')}
            placeholder={t('shop.filters.pricePlaceholder')}
            inputMode="decimal"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('maxPricePesewas')}
          />
        </View>
        <View className="flex-1">
          <FormTextField
            control={control}
            name="maxPricePesewas"
            label={t('shop.filters.maxPrice')}
            placeholder={t('shop.filters.pricePlaceholder')}
            inputMode="decimal"
            enterKeyHint="done"
          />
        </View>
      </View>
      <Checkbox
        label={t('shop.filters.inStockOnly')}
        isChecked={inStockField.value}
        onChange={inStockField.onChange}
      />
      <SpaceFilterField
        spaceId={spaceField.value}
        onChange={spaceField.onChange}
        onEditSpace={onEditSpace}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Button variant="outline" label={t('shop.filters.reset')} onPress={onReset} />
        </View>
        <View className="w-3/5">
          <Button label={t('shop.filters.apply')} onPress={onSubmit} />
        </View>
      </View>
    </>
  );
}
