import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {isAwaitingReply} from '@/features/designRequests/designRequest';
import {useAppSelector} from '@/hooks/storeHooks';
import type {DesignRequest} from '@/services/generatedApi';
import {TINT_CLASSES} from '@/theme/tones';
import {formatDate} from '@/utils/dates';

import {DesignerPicks} from './DesignerPicks';
import {DesignRequestSummary} from './DesignRequestSummary';

const STATUS_TONES = {
  sent: 'warning',
  in_review: 'accent-text',
  answered: 'success',
  closed: 'accent-text',
} as const;

type Props = {request: DesignRequest; onWithdraw: () => void};

export function DesignRequestCard({request, onWithdraw}: Props) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const {status} = request;
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={t(`designRequests.status.${status}`)} tone={STATUS_TONES[status]} />
        <AppText variant="supporting">{formatDate(request.created_at)}</AppText>
      </View>
      <AppText role="heading" variant="section">
        {request.room_type}
      </AppText>
      <DesignRequestSummary request={request} />
      {request.reply ? (
        <View className={`gap-1 rounded-field p-3 ${TINT_CLASSES['accent-text']}`}>
          <AppText variant="label" color="on-accent-tint">
            {t('designRequests.reply')}
          </AppText>
          <AppText selectable>{request.reply}</AppText>
        </View>
      ) : null}
      {request.items.length > 0 && <DesignerPicks request={request} />}
      {isAwaitingReply(status) && (
        <View className="border-t border-outline pt-3">
          <AppText variant="supporting" className="text-center">
            {t(
              isOffline ? 'designRequests.withdrawOffline' : `designRequests.statusHelp.${status}`,
            )}
          </AppText>
          <Button
            variant="text"
            label={t('designRequests.withdraw')}
            isDisabled={isOffline}
            onPress={onWithdraw}
          />
        </View>
      )}
    </Card>
  );
}
