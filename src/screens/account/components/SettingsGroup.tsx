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

type SettingsLinkProps = {icon: IconName; title: string; onPress: () => void};

export function SettingsLink({icon, title, onPress}: SettingsLinkProps) {
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-70">
      <IconTile icon={icon} />
      <AppText variant="strong" className="flex-1">
        {title}
      </AppText>
      <Icon name="chevron-right" color="muted" />
    </Pressable>
  );
}
