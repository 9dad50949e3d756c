import {View} from 'react-native';

import {Icon, type IconName} from '@/components/Icon';

/** An icon on a dark disc, centred over a video's cover picture. */
export function PosterIcon({icon}: {icon: IconName}) {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-scrim/60">
        <Icon name={icon} size={36} color="on-accent" />
      </View>
    </View>
  );
}
