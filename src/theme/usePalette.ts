import {useColorScheme} from 'react-native';

import {darkPalette, lightPalette, type Palette} from './palettes';

/** Returns colour values for the props that cannot take a class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}
