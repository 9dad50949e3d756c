import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {hasErrorCode} from '@/services/apiError';
import {getErrorMessage} from '@/services/getErrorMessage';

import {EmptyState} from './EmptyState';

export function ErrorState({error, onRetry}: {error: unknown; onRetry: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const help = getErrorMessage(error);

  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon="tag-off-outline"
        title={t('common.notFoundTitle')}
        help={help}
        action={{label: t('common.goBack'), onPress: navigation.goBack}}
      />
    );
  }
  const isUnreachable = hasErrorCode(error, 'unreachable');
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isUnreachable ? 'common.offlineTitle' : 'common.loadFailedTitle')}
      help={help}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
