import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Chip} from '@/components/Chip';
import type {ProductSort} from '@/services/generatedApi';

const SORTS: ProductSort[] = ['newest', 'price_asc', 'price_desc'];

type Props = {selectedSort: ProductSort; onSelect: (sort: ProductSort) => void};

export function SortChips({selectedSort, onSelect}: Props) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('shop.sortLabel')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 pb-1 pt-2">
        {SORTS.map(sort => (
          <Chip
            key={sort}
            label={t(`shop.sort.${sort}`)}
            isSelected={sort === selectedSort}
            onPress={() => onSelect(sort)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
