import {useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

/**
 * After a submit, validates the whole form on each edit. react-hook-form updates only the edited
 * field's error, which would leave the error of a rule that spans fields on screen.
 */
export function useCrossFieldValidation<Values extends FieldValues, Output>({
  formState: {isSubmitted},
  trigger,
  watch,
}: UseFormReturn<Values, unknown, Output>): void {
  useEffect(() => {
    const subscription = watch((_values, {type}) => {
      if (isSubmitted && type === 'change') {
        trigger();
      }
    });
    return subscription.unsubscribe;
  }, [isSubmitted, trigger, watch]);
}
