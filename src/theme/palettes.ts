export const lightPalette = {
  canvas: '#F8FAFC',
  surface: '#FFFFFF',
  outline: '#DBEAFE',
  placeholder: '#E2E8F0',
  foreground: '#0F172A',
  muted: '#64748B',
  accent: '#4F46E5',
  'accent-text': '#4F46E5',
  'on-accent': '#FFFFFF',
  'on-accent-tint': '#4F46E5',
  scrim: '#020617',
  success: '#065F46',
  warning: '#92400E',
  error: '#BE123C',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...lightPalette,
  canvas: '#0F172A',
  surface: '#1E293B',
  outline: '#1E3A8A',
  placeholder: '#334155',
  foreground: '#F1F5F9',
  muted: '#94A3B8',
  'accent-text': '#818CF8',
  'on-accent-tint': '#A5B4FC',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#FB7185',
};
