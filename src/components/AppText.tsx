import {Text, type TextProps} from 'react-native';

import {TEXT_COLOR_CLASSES, type TextColor} from '@/theme/tones';

const VARIANTS = {
  total: {classes: 'text-[32px] leading-[40px] font-black tracking-[-0.5px]', color: 'foreground'},
  title: {
    classes: 'text-[22px] leading-[28px] font-extrabold tracking-[-0.4px]',
    color: 'foreground',
  },
  amount: {classes: 'text-[22px] leading-[28px] font-black tracking-[-0.4px]', color: 'foreground'},
  section: {
    classes: 'text-[20px] leading-[26px] font-black tracking-[-0.3px]',
    color: 'foreground',
  },
  count: {classes: 'text-[18px] leading-[24px] font-black', color: 'foreground'},
  strong: {classes: 'text-[15px] leading-[20px] font-bold', color: 'foreground'},
  price: {classes: 'text-[15px] leading-[20px] font-black', color: 'accent-text'},
  body: {classes: 'text-[15px] leading-[22px]', color: 'foreground'},
  supporting: {classes: 'text-[13px] leading-[18px]', color: 'muted'},
  chip: {classes: 'text-[13px] leading-[18px] font-semibold', color: 'foreground'},
  badge: {classes: 'text-[12px] leading-[16px] font-bold', color: 'foreground'},
  label: {
    classes: 'text-[12px] leading-[16px] font-extrabold uppercase tracking-[1px]',
    color: 'muted',
  },
} as const;

type Props = TextProps & {variant?: keyof typeof VARIANTS; color?: TextColor};

export function AppText({variant = 'body', color, className = '', ...textProps}: Props) {
  const preset = VARIANTS[variant];
  const colorClass = TEXT_COLOR_CLASSES[color ?? preset.color];
  return <Text className={`${preset.classes} ${colorClass} ${className}`} {...textProps} />;
}
