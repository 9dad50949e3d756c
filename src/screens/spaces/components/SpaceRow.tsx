import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import type {Space} from '@/features/spaces/spacesSlice';
import {formatDimensions} from '@/utils/dimensions';

export function SpaceRow({space, onEdit}: {space: Space; onEdit: (space: Space) => void}) {
  const {t} = useTranslation();
  const dimensions = formatDimensions(space);
  return (
    <Pressable
      role="button"
      aria-label={t('spaces.edit', {name: space.name, dimensions})}
      onPress={() => onEdit(space)}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-70">
      <IconTile icon="floor-plan" />
      <View className="flex-1 gap-0.5">
        <AppText variant="strong">{space.name}</AppText>
        <AppText variant="supporting">{dimensions}</AppText>
      </View>
      <Icon name="pencil-outline" color="muted" />
    </Pressable>
  );
}
