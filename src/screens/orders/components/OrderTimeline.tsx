import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {buildTimeline, type TimelineStep} from '@/features/orders/buildTimeline';
import type {Order} from '@/services/generatedApi';
import {TINT_CLASSES} from '@/theme/tones';
import {formatDateTime} from '@/utils/dates';

import {ORDER_STATUS_STYLES} from '../orderStatusStyles';

const MARKER_CLASSES = {
  done: TINT_CLASSES['accent-text'],
  current: 'bg-accent',
  future: 'border-2 border-placeholder',
};

function StepRow({step: {status, progress, event}, isLast}: {step: TimelineStep; isLast: boolean}) {
  const {t} = useTranslation();
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View
          className={`h-8 w-8 items-center justify-center rounded-full ${MARKER_CLASSES[progress]}`}>
          {progress === 'done' && <Icon name="check" size={18} />}
          {progress === 'current' && (
            <Icon name={ORDER_STATUS_STYLES[status].icon} size={18} color="on-accent" />
          )}
        </View>
        {!isLast && (
          <View
            className={`w-0.5 flex-1 ${progress === 'done' ? 'bg-accent-text' : 'bg-placeholder'}`}
          />
        )}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
        <AppText variant="strong" color={progress === 'future' ? 'muted' : 'foreground'}>
          {t(`orders.status.${status}`)}
        </AppText>
        <AppText variant="supporting">
          {event ? formatDateTime(event.at) : t('orders.stepPending')}
        </AppText>
        {event?.message ? <AppText>{event.message}</AppText> : null}
      </View>
    </View>
  );
}

export function OrderTimeline({order}: {order: Order}) {
  const steps = buildTimeline(order);
  return (
    <Card className="p-4">
      <View role="list">
        {steps.map((step, index) => (
          <StepRow key={step.status} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}
