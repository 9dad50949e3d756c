import {View} from 'react-native';

import {shadows} from '@/theme/shadows';
import {formatPesewas} from '@/utils/money';

import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';

type Props = {label: string; amountPesewas: number; action: ButtonProps};

/**
 * The floating total and main button, placed after a ScrollContent. It overlaps only that view's
 * bottom padding, and the button wraps under an amount that is too wide to share its row.
 */
export function SubtotalBar({label, amountPesewas, action}: Props) {
  return (
    <View
      testID="subtotal-bar"
      style={shadows.raised}
      className="mx-4 -mt-7 mb-3 flex-row flex-wrap items-center gap-x-2 gap-y-2 rounded-bar border border-outline bg-surface p-3 dark:border-accent">
      <View accessible className="grow px-2">
        <AppText variant="label">{label}</AppText>
        <AppText variant="amount">{formatPesewas(amountPesewas)}</AppText>
      </View>
      <View className="grow basis-28">
        <Button {...action} />
      </View>
    </View>
  );
}
