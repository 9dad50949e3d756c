import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {
  type DesignRequestDraft,
  saveDraft,
  selectDraft,
} from '@/features/designRequests/designRequestDraftSlice';
import {designRequestFormSchema} from '@/features/designRequests/designRequestForm';
import {useAppStore} from '@/hooks/storeHooks';
import type {DesignRequestInput} from '@/services/generatedApi';

export type DesignRequestForm = UseFormReturn<DesignRequestDraft, unknown, DesignRequestInput>;

/** Returns a form that starts from the stored draft and stores every change. */
export function useDesignRequestForm(): DesignRequestForm {
  const store = useAppStore();
  const form = useForm({
    defaultValues: selectDraft(store.getState()),
    resolver: zodResolver(designRequestFormSchema),
    // Chips cannot take focus, so the screen scrolls to the first invalid field instead.
    shouldFocusError: false,
  });
  const {subscribe} = form;

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => store.dispatch(saveDraft(values)),
      }),
    [store, subscribe],
  );

  return form;
}
