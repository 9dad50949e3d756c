import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {getColorOnTint, TINT_CLASSES, type Tone} from '@/theme/tones';

import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  'accent-text': 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** An inline message. The screen reader announces a warning or an error. */
export function Notice({message, tone = 'accent-text'}: {message: string; tone?: Tone}) {
  const isAlert = tone === 'warning' || tone === 'error';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      className={`flex-row gap-2 rounded-field px-3 py-2.5 ${TINT_CLASSES[tone]}`}>
      <Icon name={TONE_ICONS[tone]} size={18} color={getColorOnTint(tone)} />
      <AppText variant="chip" color={getColorOnTint(tone)} className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
