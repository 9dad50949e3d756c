import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {RemoteImage} from '@/components/RemoteImage';
import type {Product} from '@/services/generatedApi';

// Leaves room for the name and price above the total bar on a short screen.
const MAX_WINDOW_HEIGHT_RATIO = 0.47;

export function ProductCarousel({product}: {product: Product}) {
  const {t} = useTranslation();
  const {width, height: windowHeight} = useWindowDimensions();
  const height = Math.min(width, windowHeight * MAX_WINDOW_HEIGHT_RATIO);
  const [currentIndex, setCurrentIndex] = useState(0);
  const urls = product.image_urls.length > 0 ? product.image_urls : [null];

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))}>
        {urls.map((url, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={t('shop.photoLabel', {
              name: product.name,
              position: index + 1,
              count: urls.length,
            })}
            style={{width, height}}>
            <RemoteImage
              url={url}
              previewUrl={index === 0 ? product.thumbnail_url : null}
              className="flex-1"
            />
          </View>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <View className="absolute bottom-3 flex-row gap-1.5 self-center rounded-full bg-scrim/40 p-1.5">
          {urls.map((_url, index) => (
            <View
              key={index}
              className={`h-1.5 rounded-full bg-on-accent ${index === currentIndex ? 'w-4' : 'w-1.5 opacity-60'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
