import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '@/services/getErrorMessage';

import {Button} from './Button';
import {Notice} from './Notice';

/** The error state of one part of a screen. ErrorState is the full-screen equivalent. */
export function RetryNotice({error, onRetry}: {error: unknown; onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <>
      <Notice tone="warning" message={getErrorMessage(error)} />
      <Button variant="text" label={t('common.retry')} onPress={onRetry} />
    </>
  );
}
