import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {PageDots} from '@/components/PageDots';
import {Pager} from '@/components/Pager';
import {PhotoButton} from '@/components/PhotoButton';
import {PhotoViewer} from '@/components/PhotoViewer';
import {RemoteImage} from '@/components/RemoteImage';
import {usePageIndex} from '@/hooks/usePageIndex';
import type {Product} from '@/services/generatedApi';

// Leaves room for the name and price above the total bar on a short screen.
const MAX_WINDOW_HEIGHT_RATIO = 0.47;

export function ProductCarousel({product}: {product: Product}) {
  const {width, height: windowHeight} = useWindowDimensions();
  const pageSize = {width, height: Math.min(width, windowHeight * MAX_WINDOW_HEIGHT_RATIO)};
  const photos = product.image_urls.map((url, index) => ({
    url,
    thumbnail_url: index === 0 ? product.thumbnail_url : null,
  }));
  const [currentIndex, setCurrentIndex] = usePageIndex(photos.length);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (photos.length === 0) {
    return (
      <View style={pageSize}>
        <RemoteImage url={null} className="flex-1" />
      </View>
    );
  }
  return (
    <View>
      <Pager
        items={photos}
        pageSize={pageSize}
        currentIndex={currentIndex}
        onIndexChange={setCurrentIndex}
        renderPage={(photo, {index, isVisited}) => (
          <PhotoButton
            title={product.name}
            index={index}
            photoCount={photos.length}
            onPress={() => setIsViewerOpen(true)}>
            <RemoteImage
              url={isVisited ? photo.url : null}
              previewUrl={photo.thumbnail_url}
              className="flex-1"
            />
          </PhotoButton>
        )}
      />
      <View className="pointer-events-none absolute bottom-3 self-center">
        <PageDots currentIndex={currentIndex} pageCount={photos.length} />
      </View>
      <PhotoViewer
        title={product.name}
        photos={photos}
        currentIndex={currentIndex}
        onIndexChange={setCurrentIndex}
        isOpen={isViewerOpen}
        onClose={() => setIsViewerOpen(false)}
      />
    </View>
  );
}
