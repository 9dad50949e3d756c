import type {IconName} from '@/components/Icon';
import type {OrderStatus} from '@/services/generatedApi';
import type {Tone} from '@/theme/tones';

export const ORDER_STATUS_STYLES: Record<OrderStatus, {icon: IconName; tone: Tone}> = {
  submitted: {icon: 'clock-outline', tone: 'warning'},
  confirmed: {icon: 'package-variant-closed', tone: 'accent-text'},
  ready_for_collection: {icon: 'storefront-outline', tone: 'success'},
  collected: {icon: 'check-all', tone: 'success'},
  cancelled: {icon: 'close', tone: 'error'},
};
