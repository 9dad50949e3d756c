import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import type {ProductResults} from '../useProductResults';

export function hasCaption({correctedQuery, isPartialMatch, isLocal}: ProductResults): boolean {
  return Boolean(correctedQuery || isPartialMatch || isLocal);
}

function getTitle(
  {correctedQuery, isPartialMatch}: ProductResults,
  t: TFunction,
): string | undefined {
  if (correctedQuery) {
    const key = isPartialMatch ? 'shop.correctedPartialMatchTitle' : 'shop.correctedQueryTitle';
    return t(key, {searchText: correctedQuery});
  }
  return isPartialMatch ? t('shop.partialMatchTitle') : undefined;
}

/** Says how the results differ from what the shopper asked for. */
export function ResultsCaption({results}: {results: ProductResults}) {
  const {t} = useTranslation();
  const title = getTitle(results, t);
  useAnnouncement(title);
  return (
    <View className="gap-0.5">
      {title ? (
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
      ) : null}
      {results.isPartialMatch && (
        <AppText variant="supporting">{t('shop.partialMatchHelp')}</AppText>
      )}
      {results.isLocal && <AppText variant="supporting">{t('shop.cachedResults')}</AppText>}
    </View>
  );
}
