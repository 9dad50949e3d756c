import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Pager} from '@/components/Pager';
import {PagerControls} from '@/components/PagerControls';
import {PhotoViewer} from '@/components/PhotoViewer';
import {ScrollContent} from '@/components/ScrollContent';
import {getUntaggedProductIds} from '@/features/albums/albumProducts';
import {usePageIndex} from '@/hooks/usePageIndex';
import type {Album} from '@/services/generatedApi';

import {useLinkedProducts} from '../useLinkedProducts';
import {LinkedProductSection} from './LinkedProductSection';
import {TaggedPhoto} from './TaggedPhoto';

const FRAME_ASPECT_RATIO = 4 / 3;

export function PhotoAlbum({album}: {album: Album}) {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const frame = {width, height: width / FRAME_ASPECT_RATIO};
  const [currentIndex, setCurrentIndex] = usePageIndex(album.photos.length);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const currentPhoto = album.photos[currentIndex];
  const taggedIds = currentPhoto?.tags.map(tag => tag.product_id) ?? [];
  const untaggedIds = getUntaggedProductIds(album);
  const taggedProducts = useLinkedProducts(taggedIds);
  const untaggedProducts = useLinkedProducts(untaggedIds);

  const gallery = (
    <View className="border-b border-outline bg-surface">
      <Pager
        items={album.photos}
        pageSize={frame}
        currentIndex={currentIndex}
        onIndexChange={setCurrentIndex}
        renderPage={(photo, page) => (
          <TaggedPhoto
            album={album}
            photo={photo}
            page={page}
            frame={frame}
            products={taggedProducts.products}
            onOpen={() => setIsViewerOpen(true)}
          />
        )}
      />
      <PagerControls
        currentIndex={currentIndex}
        pageCount={album.photos.length}
        color="accent-text"
        onIndexChange={setCurrentIndex}
      />
      {currentPhoto?.caption ? (
        <AppText className={`px-4 pb-3 text-center ${album.photos.length > 1 ? '' : 'pt-3'}`}>
          {currentPhoto.caption}
        </AppText>
      ) : null}
    </View>
  );

  return (
    <>
      <ScrollContent hero={gallery}>
        {taggedIds.length > 0 && (
          <LinkedProductSection
            key={currentIndex}
            title={t('inspire.inPhoto')}
            linkedProducts={taggedProducts}
          />
        )}
        {untaggedIds.length > 0 && (
          <LinkedProductSection title={t('inspire.inAlbum')} linkedProducts={untaggedProducts} />
        )}
      </ScrollContent>
      <PhotoViewer
        title={album.title}
        photos={album.photos}
        currentIndex={currentIndex}
        onIndexChange={setCurrentIndex}
        isOpen={isViewerOpen}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}
