import {View} from 'react-native';

import type {Showroom} from '@/services/generatedApi';
import {formatOpeningHours} from '@/utils/openingHours';

import {AppText} from './AppText';
import {IconTile} from './IconTile';

export function ShowroomSummary({showroom}: {showroom: Showroom}) {
  return (
    <View className="shrink grow flex-row gap-3">
      <IconTile icon="storefront-outline" />
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{showroom.area}</AppText>
        <AppText variant="strong">{showroom.name}</AppText>
        <AppText variant="supporting">{showroom.address_line}</AppText>
        <AppText variant="supporting" color="foreground" className="mt-1">
          {formatOpeningHours(showroom.hours)}
        </AppText>
      </View>
    </View>
  );
}
