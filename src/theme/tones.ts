// Tailwind generates only the class names that appear in full in the source.
export const TEXT_COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  'accent-text': 'text-accent-text',
  'on-accent': 'text-on-accent',
  'on-accent-tint': 'text-on-accent-tint',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
};

export const TINT_CLASSES = {
  'accent-text': 'bg-accent/8 dark:bg-accent/30',
  success: 'bg-success/12',
  warning: 'bg-warning/12',
  error: 'bg-error/12',
};

export type TextColor = keyof typeof TEXT_COLOR_CLASSES;

/** A colour that is drawn on a tint of itself. */
export type Tone = keyof typeof TINT_CLASSES;

/** The dark palette's `accent-text` is under 4.5:1 on its tint, so a lighter shade replaces it. */
export function getColorOnTint(tone: Tone): TextColor {
  return tone === 'accent-text' ? 'on-accent-tint' : tone;
}
