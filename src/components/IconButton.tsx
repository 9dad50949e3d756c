import {Pressable} from 'react-native';

import type {TextColor} from '@/theme/tones';

import {Icon, type IconName} from './Icon';

type Props = {icon: IconName; label: string; color?: TextColor; onPress: () => void};

export function IconButton({icon, label, color = 'muted', onPress}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center active:opacity-60">
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
