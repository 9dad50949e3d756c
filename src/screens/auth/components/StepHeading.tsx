import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon, type IconName} from '@/components/Icon';
import {TINT_CLASSES} from '@/theme/tones';

type Props = {icon: IconName; title: string; help: string};

/** The icon is beside the text, so that the field and its button fit above the keyboard. */
export function StepHeading({icon, title, help}: Props) {
  return (
    <View className="flex-row items-center gap-4 py-1">
      <View
        className={`h-16 w-16 items-center justify-center rounded-full ${TINT_CLASSES['accent-text']}`}>
        <Icon name={icon} size={30} color="on-accent-tint" />
      </View>
      <View className="flex-1">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="muted">{help}</AppText>
      </View>
    </View>
  );
}
