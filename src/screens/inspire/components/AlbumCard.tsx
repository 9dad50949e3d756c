import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PressableCard} from '@/components/Card';
import {RemoteImage} from '@/components/RemoteImage';
import type {Album} from '@/services/generatedApi';

import {PosterIcon} from './PosterIcon';

export function AlbumCard({album}: {album: Album}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isVideo = album.kind === 'video';
  return (
    <PressableCard onPress={() => navigation.navigate('Album', {albumId: album.id})}>
      <View>
        <RemoteImage url={album.thumbnail_url} className="aspect-[4/3] w-full" />
        {isVideo && <PosterIcon icon="play" />}
      </View>
      <View className="gap-1 p-4">
        <AppText variant="label">
          {isVideo ? t('inspire.video') : t('inspire.photoCount', {count: album.photos.length})}
        </AppText>
        <AppText variant="section" numberOfLines={2}>
          {album.title}
        </AppText>
        {album.product_ids.length > 0 && (
          <AppText variant="chip" color="accent-text">
            {t('inspire.productCount', {count: album.product_ids.length})}
          </AppText>
        )}
      </View>
    </PressableCard>
  );
}
