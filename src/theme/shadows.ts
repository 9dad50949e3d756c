import {StyleSheet} from 'react-native';

import {lightPalette} from './palettes';

export const shadows = StyleSheet.create({
  raised: {boxShadow: `0 4px 20px ${lightPalette.scrim}2E`},
  upward: {boxShadow: `0 -4px 12px ${lightPalette.scrim}12`},
});
