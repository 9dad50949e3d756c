import {View} from 'react-native';

import {getColorOnTint, TINT_CLASSES, type Tone} from '@/theme/tones';

import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export type StatusMessageProps = {icon: IconName; title: string; help: string; tone?: Tone};

/** A large icon in a tinted circle, over a title and one line of help. */
export function StatusMessage({icon, title, help, tone = 'accent-text'}: StatusMessageProps) {
  return (
    <View className="items-center gap-2">
      <View
        className={`mb-2 h-20 w-20 items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}>
        <Icon name={icon} size={38} color={getColorOnTint(tone)} />
      </View>
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {help}
      </AppText>
    </View>
  );
}
