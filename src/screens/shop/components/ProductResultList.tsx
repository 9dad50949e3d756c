import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {ProductGrid, ProductGridSkeleton} from '@/components/ProductGrid';
import {QueryView} from '@/components/QueryView';
import {shadows} from '@/theme/shadows';
import {usePalette} from '@/theme/usePalette';

import type {ListControls} from '../useListControls';
import {useProductResults} from '../useProductResults';
import {EmptyResults} from './EmptyResults';
import {hasCaption, ResultsCaption} from './ResultsCaption';

/** Floats over the results that a pending response will replace. */
function PendingIndicator() {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <View
      style={shadows.raised}
      className="pointer-events-none absolute bottom-4 self-center rounded-full bg-surface p-2.5">
      <ActivityIndicator
        accessible
        accessibilityLabel={t('shop.updatingResults')}
        color={palette['accent-text']}
      />
    </View>
  );
}

export function ProductResultList({controls}: {controls: ListControls}) {
  const {query, results} = useProductResults(controls.queryArgs);
  const isPending = query.isFetching && query.currentData === undefined;
  return (
    <View className="flex-1">
      <QueryView query={{...query, currentData: results}} skeleton={<ProductGridSkeleton />}>
        {currentResults =>
          currentResults.products.length === 0 ? (
            <EmptyResults
              controls={controls}
              isLocal={currentResults.isLocal}
              onRetry={query.refetch}
            />
          ) : (
            <ProductGrid
              products={currentResults.products}
              query={query}
              header={
                hasCaption(currentResults) ? <ResultsCaption results={currentResults} /> : undefined
              }
              scrollResetKey={JSON.stringify(controls.queryArgs)}
            />
          )
        }
      </QueryView>
      {results && isPending && <PendingIndicator />}
    </View>
  );
}
