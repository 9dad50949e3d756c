import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';

import {Button} from '@/components/Button';
import {ShowroomSummary} from '@/components/ShowroomSummary';
import {showToast} from '@/features/toast/toastSlice';
import {useAppDispatch} from '@/hooks/storeHooks';
import type {Showroom} from '@/services/generatedApi';
import {formatPhone} from '@/utils/phone';

/** Staff type the number freely. The 0 of `+233 (0)30 212 3456` is not dialled. */
function buildDialUrl(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '').replace(/^\+2330/, '+233')}`;
}

function CallButton({phone}: {phone: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  async function handlePress() {
    try {
      await Linking.openURL(buildDialUrl(phone));
    } catch {
      dispatch(showToast({tone: 'error', title: t('orders.pass.callFailed')}));
    }
  }

  return (
    <Button
      variant="outline"
      icon="phone-outline"
      label={t('orders.pass.call', {phone: formatPhone(phone)})}
      onPress={handlePress}
    />
  );
}

export function ShowroomContact({showroom}: {showroom: Showroom}) {
  return (
    <View className="gap-3 p-4">
      <ShowroomSummary showroom={showroom} />
      {showroom.phone ? <CallButton phone={showroom.phone} /> : null}
    </View>
  );
}
