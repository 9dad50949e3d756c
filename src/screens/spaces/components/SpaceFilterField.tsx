import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Chip} from '@/components/Chip';
import {DividedCard} from '@/components/DividedCard';
import {selectSpace, selectSpaces, type Space} from '@/features/spaces/spacesSlice';
import {useAppSelector} from '@/hooks/storeHooks';

import {AddSpaceButton} from './AddSpaceButton';
import {SpaceChips} from './SpaceChips';
import {SpaceRow} from './SpaceRow';

type Props = {
  spaceId: string | null;
  onChange: (spaceId: string | null) => void;
  /** Called without a space to add one. */
  onEditSpace: (space?: Space) => void;
};

export function SpaceFilterField({spaceId, onChange, onEditSpace}: Props) {
  const {t} = useTranslation();
  const spaceCount = useAppSelector(selectSpaces).length;
  const space = useAppSelector(state => selectSpace(state, spaceId));
  return (
    <View className="gap-2">
      <AppText variant="label">{t('shop.filters.fitsSpace')}</AppText>
      {spaceCount === 0 ? (
        <AppText variant="supporting">{t('spaces.emptyHelp')}</AppText>
      ) : (
        <SpaceChips
          selectedSpaceId={space?.id}
          onSelect={onChange}
          leadingChip={
            <Chip
              label={t('shop.filters.anySize')}
              isSelected={!space}
              onPress={() => onChange(null)}
            />
          }
        />
      )}
      <DividedCard>
        {space && <SpaceRow space={space} onEdit={onEditSpace} />}
        <View className="p-1">
          <AddSpaceButton variant="text" onPress={onEditSpace} />
        </View>
      </DividedCard>
      {space && <AppText variant="supporting">{t('shop.filters.unknownSizeNote')}</AppText>}
    </View>
  );
}
