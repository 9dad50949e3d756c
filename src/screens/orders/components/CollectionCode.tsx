import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {TINT_CLASSES} from '@/theme/tones';

// Above this scale six digits do not fit in 360 points.
const MAX_FONT_SCALE = 1.3;

/** The code in one tile per digit. The commas make a screen reader speak each digit separately. */
export function CollectionCode({code}: {code: string}) {
  const {t} = useTranslation();
  const digits = [...code];
  return (
    <View
      accessible
      role="group"
      aria-label={t('orders.pass.codeLabel', {digits: digits.join(', ')})}
      className="gap-2">
      <AppText variant="label" className="text-center">
        {t('orders.pass.code')}
      </AppText>
      <View className="flex-row gap-1.5">
        {digits.map((digit, index) => (
          <View
            key={index}
            className={`flex-1 items-center rounded-field ${TINT_CLASSES['accent-text']}`}>
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-[44px] font-black leading-[64px] text-foreground">
              {digit}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
