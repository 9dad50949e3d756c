import {ActivityIndicator, Pressable} from 'react-native';

import {usePalette} from '@/theme/usePalette';

import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const VARIANTS = {
  primary: {classes: 'min-h-14 bg-accent', color: 'on-accent'},
  outline: {classes: 'min-h-14 border border-accent-text', color: 'accent-text'},
  destructive: {classes: 'min-h-14 bg-error/12', color: 'error'},
  text: {classes: 'min-h-11', color: 'accent-text'},
} as const;

// Not a lower opacity: a disabled label can carry information, such as the resend countdown.
const DISABLED_VARIANTS = {
  primary: {classes: 'min-h-14 bg-placeholder', color: 'muted'},
  outline: {classes: 'min-h-14 border border-placeholder', color: 'muted'},
  destructive: {classes: 'min-h-14 bg-placeholder', color: 'muted'},
  text: {classes: 'min-h-11', color: 'muted'},
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const palette = usePalette();
  const {classes, color} = (isDisabled ? DISABLED_VARIANTS : VARIANTS)[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-card px-4 py-2 active:opacity-70 ${classes}`}>
      {isBusy ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText variant="strong" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
