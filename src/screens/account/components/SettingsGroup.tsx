import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {DividedCard} from '@/components/DividedCard';
import {Icon, type IconName} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';

export function SettingsGroup({label, children}: {label: string; children: ReactNode}) {
  return (
    <View className="gap-2">
      <AppText role="heading" variant="label" className="px-1">
        {label}
      </AppText>
      <DividedCard>{children}</DividedCard>
    </View>
  );
}

type SettingsLinkProps = {
  icon: IconName;
  title: string;
  onPress: () => void;
  /** null for an action that opens no screen. */
  trailingIcon?: IconName | null;
  isDestructive?: boolean;
};

export function SettingsLink({
  icon,
  title,
  onPress,
  trailingIcon = 'chevron-right',
  isDestructive = false,
}: SettingsLinkProps) {
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-70">
      <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent-text'} />
      <AppText variant="strong" color={isDestructive ? 'error' : 'foreground'} className="flex-1">
        {title}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color="muted" />}
    </Pressable>
  );
}
