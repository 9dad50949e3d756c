import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {resolveMediaUrl} from '@/utils/apiUrl';

import {Icon} from './Icon';

function ImageLayer({url, onLoad}: {url: string; onLoad?: () => void}) {
  const isOffline = useAppSelector(selectIsOffline);
  // A failed load is retried when the URL or the connection changes.
  const attemptKey = `${url} ${isOffline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  return attemptKey === failedAttemptKey ? null : (
    <Image
      source={resolveMediaUrl(url)}
      recyclingKey={url}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      onLoad={onLoad}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}

type Props = {
  url: string | null;
  /** A smaller copy, usually cached already, that shows until `url` loads. */
  previewUrl?: string | null;
  className: string;
};

/** A decorative picture. A placeholder shows while it is loading, missing or broken. */
export function RemoteImage({url, previewUrl, className}: Props) {
  // The placeholder is removed on load, because it would show through a transparent picture.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  return (
    <View className={`items-center justify-center overflow-hidden bg-placeholder ${className}`}>
      {url !== loadedUrl && (
        <View testID="image-placeholder">
          <Icon name="image-outline" size={28} color="muted" />
        </View>
      )}
      {previewUrl ? <ImageLayer url={previewUrl} /> : null}
      {url ? <ImageLayer url={url} onLoad={() => setLoadedUrl(url)} /> : null}
    </View>
  );
}
