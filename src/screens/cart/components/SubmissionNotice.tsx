import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {selectUnitCount} from '@/features/cart/cartSlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {isRefusal} from '@/services/apiError';
import {getErrorMessage} from '@/services/getErrorMessage';

/** Explains why the last submission made no order, and what to do next. */
export function SubmissionNotice({error}: {error: unknown}) {
  const {t} = useTranslation();
  const unitCount = useAppSelector(selectUnitCount);
  if (!isRefusal(error)) {
    return <Notice tone="warning" message={t('checkout.outcomeUnknown')} />;
  }
  return (
    <Notice
      tone="error"
      message={unitCount === 0 ? t('checkout.nothingAvailable') : getErrorMessage(error)}
    />
  );
}
