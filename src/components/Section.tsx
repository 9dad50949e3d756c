import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Button} from './Button';

type Props = {title: string; action?: ReactNode; children: ReactNode};

export function Section({title, action, children}: Props) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="h-4 w-1 rounded-full bg-accent-text" />
        <AppText role="heading" variant="section" className="flex-1">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

/** A text button for a Section's `action`. Negative margins cancel the button's own padding. */
export function SectionButton({label, onPress}: {label: string; onPress: () => void}) {
  return (
    <View className="-my-2 -mr-4">
      <Button variant="text" label={label} onPress={onPress} />
    </View>
  );
}
