import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {clampTranslation, INITIAL_ZOOM, scaleZoom} from '@/features/photos/zoom';
import {fitRect, type Size} from '@/utils/geometry';

import {FittedPhoto, type Photo} from './FittedPhoto';
import type {PageState} from './Pager';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

type Props = {
  photo: Photo;
  frame: Size;
  page: PageState;
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
};

/** A Pager page with pinch zoom, pan and double tap. Its zoom resets when it is left. */
export function ZoomablePhoto({photo, frame, page, isZoomed, onZoomedChange}: Props) {
  const [aspectRatio, setAspectRatio] = useState(1);
  const photoSize = fitRect(aspectRatio, frame);
  const zoom = useSharedValue(INITIAL_ZOOM);

  useEffect(() => {
    if (!page.isCurrent) {
      zoom.set(INITIAL_ZOOM);
    }
  }, [page.isCurrent, zoom]);

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({scaleChange, focalX, focalY}) => {
      const scaledZoom = scaleZoom(zoom.get(), scaleChange, {x: focalX, y: focalY}, frame);
      zoom.set(clampTranslation(scaledZoom, photoSize, frame));
    })
    .onEnd(() => scheduleOnRN(onZoomedChange, zoom.get().scale > 1));

  // Android's scroll view cancels every gesture once a finger passes the touch slop, and a pinch
  // needs three times that distance. A two-finger pan activates first and keeps the touches here.
  const pan = Gesture.Pan()
    .minPointers(isZoomed ? 1 : 2)
    .minDistance(1)
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = zoom.get();
      zoom.set(clampTranslation({scale, x: x + changeX, y: y + changeY}, photoSize, frame));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({x, y}) => {
      const targetZoom =
        zoom.get().scale > 1
          ? INITIAL_ZOOM
          : scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, {x, y}, frame);
      // withTiming skips the animation when the phone's reduced motion setting is on.
      zoom.set(withTiming(clampTranslation(targetZoom, photoSize, frame)));
      scheduleOnRN(onZoomedChange, targetZoom.scale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      {/* Gesture coordinates are relative to this view, so the transform is on its child. */}
      <View collapsable={false} style={frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <FittedPhoto
            photo={photo}
            shouldLoadFullSize={page.isVisited}
            onAspectRatioLoad={setAspectRatio}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
