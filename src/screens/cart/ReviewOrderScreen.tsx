import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, type ScrollView} from 'react-native';

import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SignInGate} from '@/components/SignInGate';
import {SubtotalBar} from '@/components/SubtotalBar';
import {selectSubtotal, selectUnitCount} from '@/features/cart/cartSlice';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {hasErrorCode} from '@/services/apiError';

import {CollectionFields, type ReviewFormValues} from './components/CollectionFields';
import {ReviewLines} from './components/ReviewLines';
import {ShowroomSection} from './components/ShowroomSection';
import {ShowroomSheet} from './components/ShowroomSheet';
import {SubmissionNotice} from './components/SubmissionNotice';
import {useCartRefresh} from './useCartRefresh';
import {useOrderSubmission} from './useOrderSubmission';
import {useShowroomSelection} from './useShowroomSelection';

export function ReviewOrderScreen() {
  const {t} = useTranslation();
  const subtotal = useAppSelector(selectSubtotal);
  const unitCount = useAppSelector(selectUnitCount);
  const isOffline = useAppSelector(selectIsOffline);
  const selection = useShowroomSelection();
  const {isRefreshing} = useCartRefresh();
  const submitOrder = useOrderSubmission();
  const form = useForm<ReviewFormValues>({
    defaultValues: {collectorName: '', note: '', isConfirmed: false},
  });
  const [submissionError, setSubmissionError] = useState<unknown>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const {errors, isSubmitting, submitCount} = form.formState;

  // An effect, so that the checkbox's error text is laid out before the scroll.
  useEffect(() => {
    if (errors.isConfirmed) {
      scrollRef.current?.scrollToEnd();
    }
  }, [errors.isConfirmed, submitCount]);

  async function submitForm({collectorName, note}: ReviewFormValues) {
    Keyboard.dismiss();
    setSubmissionError(null);
    if (!selection.showroom) {
      setIsSheetOpen(true);
      return;
    }
    try {
      await submitOrder({showroom_id: selection.showroom.id, collector_name: collectorName, note});
    } catch (error) {
      setSubmissionError(error);
      scrollRef.current?.scrollTo({y: 0});
      if (hasErrorCode(error, 'showroom_unavailable')) {
        selection.refetch();
      }
    }
  }

  return (
    <Screen header={t('checkout.title')}>
      <SignInGate>
        <ScrollContent ref={scrollRef}>
          {submissionError !== null && <SubmissionNotice error={submissionError} />}
          {submissionError === null && isOffline && <Notice message={t('cart.offline')} />}
          <ReviewLines />
          <ShowroomSection selection={selection} onPress={() => setIsSheetOpen(true)} />
          <CollectionFields form={form} />
        </ScrollContent>
        <SubtotalBar
          label={t('checkout.total')}
          amountPesewas={subtotal}
          action={{
            label: t('checkout.submit'),
            isDisabled: isOffline || isRefreshing || unitCount === 0,
            isBusy: isSubmitting,
            onPress: form.handleSubmit(submitForm),
          }}
        />
        <ShowroomSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onSelect={() => setSubmissionError(null)}
        />
      </SignInGate>
    </Screen>
  );
}
