import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

type Props = {icon: IconName; label: string; value: string; children?: ReactNode};

export function DetailRow({icon, label, value, children}: Props) {
  return (
    <View className="flex-row gap-3 p-4">
      <IconTile icon={icon} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{label}</AppText>
        <AppText>{value}</AppText>
        {children}
      </View>
    </View>
  );
}
