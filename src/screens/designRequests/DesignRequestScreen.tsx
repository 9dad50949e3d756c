import {useEffect, useRef} from 'react';
import type {FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, type ScrollView, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {
  type DesignRequestDraft,
  saveDraft,
} from '@/features/designRequests/designRequestDraftSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';
import type {DesignRequestInput} from '@/services/generatedApi';

import {DesignRequestField, FIELD_NAMES, type FieldName} from './components/DesignRequestField';
import {DesignRequestNotice} from './components/DesignRequestNotice';
import {useDesignRequestForm} from './useDesignRequestForm';
import {useDesignRequestSubmission} from './useDesignRequestSubmission';

export function DesignRequestScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const isOffline = useAppSelector(selectIsOffline);
  const form = useDesignRequestForm();
  const {submission, sendRequest} = useDesignRequestSubmission();
  const scrollRef = useRef<ScrollView>(null);
  const formViewRef = useRef<View>(null);
  const fieldViews = useRef<Partial<Record<FieldName, View | null>>>({});

  // An effect, so that the notice is laid out before the scroll.
  useEffect(() => {
    if (submission.status === 'failed' || submission.status === 'replayed') {
      scrollRef.current?.scrollToEnd();
    }
  }, [submission]);

  function submitForm(input: DesignRequestInput) {
    Keyboard.dismiss();
    // A 401 erases the stored draft while its values are still on screen.
    dispatch(saveDraft(form.getValues()));
    requireSignIn(() => sendRequest(input));
  }

  function scrollToFirstError(errors: FieldErrors<DesignRequestDraft>) {
    Keyboard.dismiss();
    const name = FIELD_NAMES.find(fieldName => errors[fieldName]);
    if (name && formViewRef.current) {
      fieldViews.current[name]?.measureLayout(formViewRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({y}),
      );
    }
  }

  return (
    <Screen header={t('designRequests.ask')}>
      <ScrollContent ref={scrollRef}>
        <View ref={formViewRef} className="gap-5">
          <AppText color="muted">{t('designRequests.formIntro')}</AppText>
          {FIELD_NAMES.map(name => (
            <View
              key={name}
              ref={view => {
                fieldViews.current[name] = view;
              }}>
              <DesignRequestField form={form} name={name} />
            </View>
          ))}
        </View>
        <View className="gap-3">
          <DesignRequestNotice submission={submission} />
          <Button
            icon="send-outline"
            label={t('designRequests.send')}
            isDisabled={isOffline}
            isBusy={submission.status === 'sending'}
            onPress={form.handleSubmit(submitForm, scrollToFirstError)}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
