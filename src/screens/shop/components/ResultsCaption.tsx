import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import type {ProductResults} from '../useProductResults';

export function hasCaption({correctedQuery, isPartialMatch, isLocal}: ProductResults): boolean {
  return Boolean(correctedQuery || isPartialMatch || isLocal);
}

/** Says how the results differ from what the shopper asked for. */
export function ResultsCaption({results}: {results: ProductResults}) {
  const {t} = useTranslation();
  const {correctedQuery, isPartialMatch, isLocal} = results;
  const correction = correctedQuery
    ? t('shop.correctedQuery', {searchText: correctedQuery})
    : undefined;
  useAnnouncement(correction);
  return (
    <View className="gap-1">
      {correction ? <AppText variant="strong">{correction}</AppText> : null}
      {isPartialMatch && (
        <View>
          <AppText role="heading" variant="strong">
            {t('shop.partialMatchTitle')}
          </AppText>
          <AppText variant="supporting">{t('shop.partialMatchHelp')}</AppText>
        </View>
      )}
      {isLocal && <AppText variant="supporting">{t('shop.cachedResults')}</AppText>}
    </View>
  );
}
