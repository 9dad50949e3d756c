import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import type {Palette} from '@/theme/palettes';
import {usePalette} from '@/theme/usePalette';

export type IconName = MaterialDesignIconsIconName;

type Props = {name: IconName; size?: number; color?: keyof Palette};

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({name, size = 22, color = 'accent-text'}: Props) {
  const palette = usePalette();
  return <MaterialDesignIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
