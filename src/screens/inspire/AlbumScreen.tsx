import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {DetailSkeleton} from '@/components/Skeleton';
import type {ScreenProps} from '@/screens/ScreenProps';
import {useListAlbumsQuery} from '@/services/catalogApi';
import type {Album} from '@/services/generatedApi';

import {PhotoAlbum} from './components/PhotoAlbum';
import {VideoAlbum} from './components/VideoAlbum';

function AlbumContent({album}: {album: Album | undefined}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!album || album.media_urls.length === 0) {
    return (
      <EmptyState
        icon="image-off-outline"
        title={t(album ? 'inspire.noMediaTitle' : 'common.notFoundTitle')}
        help={t(album ? 'inspire.noMediaHelp' : 'errors.not_found')}
        action={{label: t('common.goBack'), onPress: navigation.goBack}}
      />
    );
  }
  return album.kind === 'video' ? <VideoAlbum album={album} /> : <PhotoAlbum album={album} />;
}

export function AlbumScreen({route}: ScreenProps<'Album'>) {
  const {t} = useTranslation();
  // The response holds every album and Inspire has fetched it, so opening one costs no request.
  const query = useListAlbumsQuery(undefined, {refetchOnMountOrArgChange: false});
  const album = query.currentData?.find(({id}) => id === route.params.albumId);
  return (
    <Screen header={album?.title ?? t('inspire.albumTitle')}>
      <QueryView query={query} skeleton={<DetailSkeleton heroClassName="aspect-[4/3]" />}>
        {() => <AlbumContent album={album} />}
      </QueryView>
    </Screen>
  );
}
