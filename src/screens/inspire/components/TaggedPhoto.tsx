import {useState} from 'react';
import {View} from 'react-native';

import {FittedPhoto} from '@/components/FittedPhoto';
import type {PageState} from '@/components/Pager';
import {PhotoButton} from '@/components/PhotoButton';
import {positionTags} from '@/features/albums/albumProducts';
import type {Album, AlbumPhoto, Product} from '@/services/generatedApi';
import {fitRect, type Size} from '@/utils/geometry';

import {TagCard} from './TagCard';
import {TagDots} from './TagDots';

type Props = {
  album: Album;
  photo: AlbumPhoto;
  page: PageState;
  frame: Size;
  products: Product[];
  onOpen: () => void;
};

/** A gallery page. Its dots appear once a loaded picture has given the photo's shape. */
export function TaggedPhoto({album, photo, page, frame, products, onOpen}: Props) {
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [selectedId, setSelectedId] = useState<string>();
  const tags =
    page.isCurrent && aspectRatio
      ? positionTags(photo.tags, products, fitRect(aspectRatio, frame))
      : [];
  const selectedTag = tags.find(tag => tag.product.id === selectedId);

  return (
    <View className="flex-1 bg-placeholder">
      <PhotoButton
        title={album.title}
        index={page.index}
        photoCount={album.photos.length}
        onPress={selectedTag ? () => setSelectedId(undefined) : onOpen}>
        <FittedPhoto
          photo={photo}
          shouldLoadFullSize={page.isVisited}
          onAspectRatioLoad={setAspectRatio}
        />
      </PhotoButton>
      <TagDots
        tags={tags}
        selectedId={selectedId}
        onPress={productId => setSelectedId(productId === selectedId ? undefined : productId)}
      />
      {selectedTag && <TagCard tag={selectedTag} frame={frame} />}
    </View>
  );
}
