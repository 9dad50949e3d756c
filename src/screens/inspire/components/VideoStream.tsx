import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Video, {type VideoRef} from 'react-native-video';

import {useAppStateListener} from '@/hooks/useAppStateListener';
import {usePalette} from '@/theme/usePalette';
import {resolveMediaUrl} from '@/utils/apiUrl';

// Limits the data spent on a part that is never watched. Android's default is 50 s.
const FORWARD_BUFFER_SECONDS = 15;
const FORWARD_BUFFER_MS = FORWARD_BUFFER_SECONDS * 1000;
const ANDROID_CONTROLS = {hideNext: true, hidePrevious: true};

type Props = {
  url: string;
  initialPositionSeconds: number;
  onPositionChange: (seconds: number) => void;
  onError: () => void;
};

/** Plays `url` with the platform's controls. It downloads for as long as it is mounted. */
export function VideoStream({url, initialPositionSeconds, onPositionChange, onError}: Props) {
  const {t} = useTranslation();
  const palette = usePalette();
  const videoRef = useRef<VideoRef>(null);
  const [isBuffering, setIsBuffering] = useState(true);
  // State keeps the first value, because the player reloads whenever its source changes.
  const [source] = useState({
    uri: resolveMediaUrl(url),
    startPosition: Math.round(initialPositionSeconds * 1000),
    bufferConfig: {minBufferMs: FORWARD_BUFFER_MS, maxBufferMs: FORWARD_BUFFER_MS},
  });

  // The player suspends itself in the background, but would resume unasked on return.
  useAppStateListener(appState => {
    if (appState === 'background') {
      videoRef.current?.pause();
    }
  });

  return (
    <View className="aspect-[4/3] w-full bg-scrim">
      <Video
        ref={videoRef}
        testID="video"
        source={source}
        controls
        controlsStyles={ANDROID_CONTROLS}
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        preferredForwardBufferDuration={FORWARD_BUFFER_SECONDS}
        onReadyForDisplay={() => setIsBuffering(false)}
        onBuffer={event => setIsBuffering(event.isBuffering)}
        onProgress={event => onPositionChange(event.currentTime)}
        onEnd={() => onPositionChange(0)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {isBuffering && (
        <View className="pointer-events-none absolute inset-0 items-center justify-center">
          <ActivityIndicator
            accessible
            accessibilityLabel={t('inspire.videoLoading')}
            size="large"
            color={palette['on-accent']}
          />
        </View>
      )}
    </View>
  );
}
