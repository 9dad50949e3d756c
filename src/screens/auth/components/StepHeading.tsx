import {View} from 'react-native';

import {AppText} from '@/components/AppText';

export function StepHeading({title, help}: {title: string; help: string}) {
  return (
    <View className="gap-1">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="muted">{help}</AppText>
    </View>
  );
}
