import {View, type ViewStyle} from 'react-native';
import {clamp} from 'react-native-reanimated';

import {AppText} from '@/components/AppText';
import {AvailabilityBadge} from '@/components/AvailabilityBadge';
import {Icon} from '@/components/Icon';
import {ProductLink} from '@/components/ProductLink';
import {RemoteImage} from '@/components/RemoteImage';
import type {PositionedTag} from '@/features/albums/albumProducts';
import {shadows} from '@/theme/shadows';
import type {Point, Size} from '@/utils/geometry';
import {formatPesewas} from '@/utils/money';

const CARD_WIDTH = 296;
const FRAME_MARGIN = 8;
const DOT_CLEARANCE = 18;

/** Positions the card inside `frame`, on the side of `dot` that has more room. */
function getCardPosition(dot: Point, frame: Size): ViewStyle {
  const left = clamp(dot.x - CARD_WIDTH / 2, FRAME_MARGIN, frame.width - CARD_WIDTH - FRAME_MARGIN);
  return dot.y > frame.height / 2
    ? {width: CARD_WIDTH, left, bottom: frame.height - dot.y + DOT_CLEARANCE}
    : {width: CARD_WIDTH, left, top: dot.y + DOT_CLEARANCE};
}

export function TagCard({tag: {product, point}, frame}: {tag: PositionedTag; frame: Size}) {
  return (
    <View
      testID="tag-card"
      style={[shadows.raised, getCardPosition(point, frame)]}
      className="absolute rounded-card border border-outline bg-surface">
      <ProductLink productId={product.id} className="flex-row items-center gap-2 p-2">
        <RemoteImage url={product.thumbnail_url} className="h-14 w-14 rounded-badge" />
        <View className="flex-1 gap-1">
          <AppText variant="strong" numberOfLines={1}>
            {product.name}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="price">{formatPesewas(product.price_pesewas)}</AppText>
            <AvailabilityBadge product={product} />
          </View>
        </View>
        <Icon name="chevron-right" size={18} color="muted" />
      </ProductLink>
    </View>
  );
}
