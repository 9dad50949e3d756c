import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatPesewas} from '@/utils/money';

import {AppText} from './AppText';
import {RemoteImage} from './RemoteImage';

type LineTextProps = {
  name: string;
  unitPricePesewas: number;
  /** 0 hides the prices, for a line that is outside the total. */
  qty: number;
};

/** A line's name, qty × unit price, and line total. */
export function LineText({name, unitPricePesewas, qty}: LineTextProps) {
  const {t} = useTranslation();
  return (
    <View className="gap-1">
      <AppText variant="strong" numberOfLines={2}>
        {name}
      </AppText>
      {qty > 0 && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="supporting">
            {t('common.qtyAtPrice', {qty, price: formatPesewas(unitPricePesewas)})}
          </AppText>
          <AppText variant="price" className="grow text-right">
            {formatPesewas(unitPricePesewas * qty)}
          </AppText>
        </View>
      )}
    </View>
  );
}

type Props = LineTextProps & {thumbnailUrl: string | null; children?: ReactNode};

/** One product of a bundle, review or order: its picture beside its LineText. */
export function LineSummary({thumbnailUrl, children, ...textProps}: Props) {
  return (
    <View className="flex-row items-center gap-3">
      <RemoteImage url={thumbnailUrl} className="h-[72px] w-[72px] rounded-field" />
      <View className="flex-1 gap-1">
        <LineText {...textProps} />
        {children}
      </View>
    </View>
  );
}
