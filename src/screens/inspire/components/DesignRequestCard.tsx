import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {IconTile} from '@/components/IconTile';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {isAwaitingReply} from '@/features/designRequests/designRequest';
import {useAppSelector} from '@/hooks/storeHooks';
import type {DesignRequest} from '@/services/generatedApi';
import {TINT_CLASSES} from '@/theme/tones';
import {formatDate} from '@/utils/dates';

import {DesignerPicks} from './DesignerPicks';
import {DesignRequestSummary} from './DesignRequestSummary';

const STATUS_STYLES = {
  sent: {icon: 'clock-outline', tone: 'warning', edgeClass: 'bg-warning'},
  in_review: {icon: 'pencil-ruler-outline', tone: 'accent-text', edgeClass: 'bg-accent-text'},
  answered: {icon: 'message-reply-text-outline', tone: 'success', edgeClass: 'bg-success'},
  closed: {icon: 'archive-outline', tone: 'accent-text', edgeClass: 'bg-outline'},
} as const;

type Props = {request: DesignRequest; onWithdraw: () => void};

export function DesignRequestCard({request, onWithdraw}: Props) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const {status} = request;
  const {icon, tone, edgeClass} = STATUS_STYLES[status];
  return (
    <Card className="flex-row">
      <View className={`w-1 ${edgeClass}`} />
      <View className="flex-1 gap-4 p-3">
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <AppText variant="label" color={tone}>
                {t(`designRequests.status.${status}`)}
              </AppText>
              <AppText variant="supporting">{formatDate(request.created_at)}</AppText>
            </View>
            <AppText role="heading" variant="count">
              {request.room_type}
            </AppText>
          </View>
        </View>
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
                isOffline
                  ? 'designRequests.withdrawOffline'
                  : `designRequests.statusHelp.${status}`,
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
      </View>
    </Card>
  );
}
