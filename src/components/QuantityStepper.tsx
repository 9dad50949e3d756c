import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Pressable, View} from 'react-native';

import {TINT_CLASSES} from '@/theme/tones';

import {AppText} from './AppText';
import {Icon} from './Icon';

type StepButtonProps = {
  icon: 'minus' | 'plus';
  label: string;
  isDisabled: boolean;
  onPress: () => void;
};

function StepButton({icon, label, isDisabled, onPress}: StepButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`p-1 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}>
      <View className="h-10 w-10 items-center justify-center rounded-[10px] border border-outline bg-surface">
        <Icon name={icon} size={20} />
      </View>
    </Pressable>
  );
}

type Props = {productName: string; qty: number; maxQty: number; onChange: (qty: number) => void};

export function QuantityStepper({productName, qty, maxQty, onChange}: Props) {
  const {t} = useTranslation();

  function changeQty(nextQty: number) {
    onChange(nextQty);
    AccessibilityInfo.announceForAccessibility(String(nextQty));
  }

  return (
    <View className={`flex-row items-center rounded-[14px] ${TINT_CLASSES['accent-text']}`}>
      <StepButton
        icon="minus"
        label={t('common.decreaseQty', {name: productName})}
        isDisabled={qty <= 1}
        onPress={() => changeQty(qty - 1)}
      />
      <AppText variant="count" className="min-w-8 text-center">
        {qty}
      </AppText>
      <StepButton
        icon="plus"
        label={t('common.increaseQty', {name: productName})}
        isDisabled={qty >= maxQty}
        onPress={() => changeQty(qty + 1)}
      />
    </View>
  );
}
