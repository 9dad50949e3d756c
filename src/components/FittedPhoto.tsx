import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {resolveMediaUrl} from '@/utils/apiUrl';

import {Icon} from './Icon';

export type Photo = {url: string; thumbnail_url: string | null; caption?: string | null};

type Props = {
  photo: Photo;
  shouldLoadFullSize: boolean;
  onAspectRatioLoad: (aspectRatio: number) => void;
};

/** An uncropped photo, centred in its parent, at a resolution that allows zooming. */
export function FittedPhoto({photo, shouldLoadFullSize, onAspectRatioLoad}: Props) {
  const isOffline = useAppSelector(selectIsOffline);
  const [isLoaded, setIsLoaded] = useState(false);
  // A picture hosted elsewhere is its own thumbnail, and costs as much data as a full-size one.
  const thumbnailUrl = photo.thumbnail_url === photo.url ? null : photo.thumbnail_url;
  const layerUrls = [thumbnailUrl, shouldLoadFullSize ? photo.url : null].filter(
    url => url !== null,
  );

  return (
    <View className="flex-1 items-center justify-center">
      {!isLoaded && <Icon name="image-outline" size={28} color="muted" />}
      {layerUrls.map(url => (
        <Image
          // Remounting retries a failed load when the connection changes.
          key={`${url} ${isOffline}`}
          testID="fitted-photo"
          source={resolveMediaUrl(url)}
          contentFit="contain"
          // Uploads are at most 1600 pixels wide. Android crashes on a far larger bitmap.
          allowDownscaling={!url.startsWith('/')}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          onLoad={({source}) => {
            setIsLoaded(true);
            onAspectRatioLoad(source.width / source.height);
          }}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}
