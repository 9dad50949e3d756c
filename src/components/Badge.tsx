import {View} from 'react-native';

import {getColorOnTint, TINT_CLASSES, type Tone} from '@/theme/tones';

import {AppText} from './AppText';

export function Badge({label, tone}: {label: string; tone: Tone}) {
  return (
    <View className={`self-start rounded-badge px-2 py-1 ${TINT_CLASSES[tone]}`}>
      <AppText variant="badge" color={getColorOnTint(tone)}>
        {label}
      </AppText>
    </View>
  );
}
