import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Notice} from '@/components/Notice';
import {RemoteImage} from '@/components/RemoteImage';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {useAppSelector} from '@/hooks/storeHooks';

import {PosterIcon} from './PosterIcon';
import {VideoStream} from './VideoStream';

const POSTER_STATES = {
  idle: {icon: 'play', tone: 'accent-text', messageKey: 'inspire.playHelp'},
  failed: {icon: 'refresh', tone: 'error', messageKey: 'inspire.videoFailed'},
  offline: {icon: 'cloud-off-outline', tone: 'accent-text', messageKey: 'inspire.videoOffline'},
} as const;

/** A poster that loads the video when tapped. Leaving the screen ends playback and download. */
export function VideoPlayer({url, posterUrl}: {url: string; posterUrl: string | null}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const [status, setStatus] = useState<'idle' | 'streaming' | 'failed'>('idle');
  const positionSeconds = useRef(0);

  useEffect(() => navigation.addListener('blur', () => setStatus('idle')), [navigation]);

  if (status === 'streaming') {
    return (
      <VideoStream
        url={url}
        initialPositionSeconds={positionSeconds.current}
        onPositionChange={seconds => {
          positionSeconds.current = seconds;
        }}
        onError={() => setStatus('failed')}
      />
    );
  }
  const {icon, tone, messageKey} = POSTER_STATES[isOffline ? 'offline' : status];
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('inspire.play')}
        disabled={isOffline}
        onPress={() => setStatus('streaming')}
        className="active:opacity-80">
        <RemoteImage url={posterUrl} className="aspect-[4/3] w-full" />
        <PosterIcon icon={icon} />
      </Pressable>
      <View className="px-4 pt-4">
        <Notice tone={tone} message={t(messageKey)} />
      </View>
    </>
  );
}
