import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '@/components/FormTextField';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';

import type {DesignRequestForm} from '../useDesignRequestForm';

const VALIDATION_DELAY_MS = 1200;

/** Validates after a pause in typing, because every valid amount starts with a too low one. */
export function BudgetField({form: {control, trigger}}: {form: DesignRequestForm}) {
  const {t} = useTranslation();
  const debouncedBudget = useDebouncedValue(
    useWatch({control, name: 'budget'}),
    VALIDATION_DELAY_MS,
  );

  useEffect(() => {
    if (debouncedBudget !== '') {
      trigger('budget');
    }
  }, [debouncedBudget, trigger]);

  return (
    <FormTextField
      control={control}
      name="budget"
      label={t('designRequests.budget')}
      placeholder={t('designRequests.budgetPlaceholder')}
      inputMode="decimal"
      enterKeyHint="done"
    />
  );
}
