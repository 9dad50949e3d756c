import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {hasErrorCode} from '@/services/apiError';

import {ErrorState} from './ErrorState';

type Props<Data> = {
  query: {currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown};
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, even stale data, and otherwise its skeleton or its error. */
export function QueryView<Data>({query, skeleton, children}: Props<Data>) {
  const {t} = useTranslation();
  if (query.currentData !== undefined && !hasErrorCode(query.error, 'not_found')) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="shrink overflow-hidden">
      {skeleton}
    </View>
  );
}
