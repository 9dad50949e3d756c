import {Controller, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Checkbox} from '@/components/Checkbox';
import {FormTextField} from '@/components/FormTextField';
import {MAX_COLLECTOR_NAME_LENGTH, MAX_NOTE_LENGTH} from '@/features/orders/orderLimits';

export type ReviewFormValues = {collectorName: string; note: string; isConfirmed: boolean};

export function CollectionFields({form}: {form: UseFormReturn<ReviewFormValues>}) {
  const {t} = useTranslation();
  return (
    <View className="gap-4">
      <FormTextField
        control={form.control}
        name="collectorName"
        label={t('checkout.collectorName')}
        placeholder={t('checkout.collectorNamePlaceholder')}
        maxLength={MAX_COLLECTOR_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('checkout.note')}
        placeholder={t('checkout.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <Controller
        control={form.control}
        name="isConfirmed"
        rules={{required: t('checkout.confirmDetailsError')}}
        render={({field, fieldState}) => (
          <Checkbox
            label={t('checkout.confirmDetails')}
            isChecked={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </View>
  );
}
