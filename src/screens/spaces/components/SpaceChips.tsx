import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip, ChipRow} from '@/components/Chip';
import {selectSpaces} from '@/features/spaces/spacesSlice';
import {useAppSelector} from '@/hooks/storeHooks';

type Props = {
  selectedSpaceId: string | undefined;
  onSelect: (spaceId: string) => void;
  /** Another option of the group, placed before the spaces. */
  leadingChip?: ReactNode;
};

export function SpaceChips({selectedSpaceId, onSelect, leadingChip}: Props) {
  const {t} = useTranslation();
  const spaces = useAppSelector(selectSpaces);
  return (
    <View className="-mx-4">
      <ChipRow label={t('spaces.title')}>
        {leadingChip}
        {spaces.map(({id, name}) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === selectedSpaceId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
