import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

const CARD_CLASSES = 'overflow-hidden rounded-card border border-outline bg-surface';

type Props = {className?: string; children: ReactNode};

export function Card({className = '', children}: Props) {
  return <View className={`${CARD_CLASSES} ${className}`}>{children}</View>;
}

export function PressableCard({className = '', children, onPress}: Props & {onPress: () => void}) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${CARD_CLASSES} active:opacity-80 ${className}`}>
      {children}
    </Pressable>
  );
}
