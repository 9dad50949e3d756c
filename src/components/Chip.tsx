import type {ReactNode} from 'react';
import {Pressable, ScrollView, View} from 'react-native';

import {AppText} from './AppText';

type Props = {label: string; isSelected: boolean; onPress: () => void};

/** One option of a ChipRow. The pill is 36 high inside a 44-point target. */
export function Chip({label, isSelected, onPress}: Props) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      className="py-1 active:opacity-70">
      <View
        className={`min-h-9 justify-center rounded-full border px-4 ${isSelected ? 'border-accent bg-accent' : 'border-outline bg-surface'}`}>
        <AppText variant="chip" color={isSelected ? 'on-accent' : 'foreground'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

/** A scrolling row of chips, of which one is selected. It pads its content by the screen margin. */
export function ChipRow({label, children}: {label: string; children: ReactNode}) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4">
        {children}
      </ScrollView>
    </View>
  );
}
