import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip, ChipRow} from '@/components/Chip';

import type {ListControls} from '../useListControls';
import {FilterControl} from './FilterControl';

/** The filter button, which stays in place, beside the scrolling sort chips. */
export function ListToolbar({controls}: {controls: ListControls}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center pb-1 pl-4 pt-2">
      <FilterControl controls={controls} />
      <View className="ml-3 flex-1 border-l border-outline">
        <ChipRow label={t('shop.sortLabel')}>
          {controls.sortOptions.map(sort => (
            <Chip
              key={sort}
              label={t(`shop.sort.${sort}`)}
              isSelected={sort === controls.sort}
              onPress={() => controls.setSort(sort)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}
