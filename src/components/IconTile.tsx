import {View} from 'react-native';

import {getColorOnTint, TINT_CLASSES, type Tone} from '@/theme/tones';

import {Icon, type IconName} from './Icon';

export function IconTile({icon, tone = 'accent-text'}: {icon: IconName; tone?: Tone}) {
  return (
    <View className={`h-9 w-9 items-center justify-center rounded-[10px] ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} size={20} color={getColorOnTint(tone)} />
    </View>
  );
}
