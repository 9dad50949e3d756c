import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {buildOutline} from '@/features/spaces/outline';
import type {Dimensions} from '@/utils/dimensions';

const CANVAS_SIZE = 120;

const PRODUCT_CLASSES = {
  success: 'border-success bg-success/25',
  warning: 'border-warning bg-warning/25',
  error: 'border-error bg-error/25',
};

const styles = StyleSheet.create({canvas: {width: CANVAS_SIZE, height: CANVAS_SIZE}});

type Props = {product: Dimensions; space: Dimensions; tone: keyof typeof PRODUCT_CLASSES};

/** The product in the space, to scale. The space has no edges on an axis that it does not limit. */
export function FitOutline({product, space, tone}: Props) {
  const {t} = useTranslation();
  const {view, xAxis, yAxis, spaceSize, productSize} = buildOutline(product, space, CANVAS_SIZE);
  const height = Math.max(spaceSize.height, productSize.height);
  const hasProductSize = productSize.width > 0 || productSize.height > 0;
  // From above, the product touches the back wall. In the other views it stands on the floor.
  const anchorClass = view === 'top' ? 'top-0' : 'bottom-0';
  const xEdgeClass = space[xAxis] === null ? '' : 'border-x-2';
  const yEdgeClass = space[yAxis] === null ? '' : 'border-y-2';
  return (
    <View aria-hidden className="items-center gap-2 rounded-field bg-canvas p-3">
      <View className="justify-center" style={styles.canvas}>
        <View className="items-center" style={{height}}>
          <View
            testID="space-outline"
            className={`absolute border-muted bg-muted/12 ${anchorClass} ${xEdgeClass} ${yEdgeClass}`}
            style={spaceSize}
          />
          {hasProductSize && (
            <View
              testID="product-outline"
              className={`absolute border-[1.5px] ${anchorClass} ${PRODUCT_CLASSES[tone]}`}
              style={productSize}
            />
          )}
        </View>
      </View>
      <AppText variant="supporting">{t(`spaces.fit.views.${view}`)}</AppText>
    </View>
  );
}
