import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {ScrollContent} from '@/components/ScrollContent';
import {usePageIndex} from '@/hooks/usePageIndex';
import type {Album} from '@/services/generatedApi';

import {useLinkedProducts} from '../useLinkedProducts';
import {LinkedProductSection} from './LinkedProductSection';
import {VideoPlayer} from './VideoPlayer';

export function VideoAlbum({album}: {album: Album}) {
  const {t} = useTranslation();
  const [currentIndex, setCurrentIndex] = usePageIndex(album.media_urls.length);
  const linkedProducts = useLinkedProducts(album.product_ids);
  const url = album.media_urls[currentIndex];
  return (
    <ScrollContent
      hero={url ? <VideoPlayer key={url} url={url} posterUrl={album.thumbnail_url} /> : null}>
      {album.media_urls.length > 1 && (
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
          {album.media_urls.map((_url, index) => (
            <Chip
              key={index}
              label={t('inspire.videoPart', {position: index + 1})}
              isSelected={index === currentIndex}
              onPress={() => setCurrentIndex(index)}
            />
          ))}
        </View>
      )}
      {album.product_ids.length > 0 && (
        <LinkedProductSection title={t('inspire.inVideo')} linkedProducts={linkedProducts} />
      )}
    </ScrollContent>
  );
}
