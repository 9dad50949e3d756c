import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from './AppText';
import type {Photo} from './FittedPhoto';
import {IconButton} from './IconButton';
import {Pager} from './Pager';
import {PagerControls} from './PagerControls';
import {ZoomablePhoto} from './ZoomablePhoto';

type ContentProps = {
  title: string;
  photos: Photo[];
  currentIndex: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
};

function ViewerContent({title, photos, currentIndex, onIndexChange, onClose}: ContentProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {width, height} = useSafeAreaFrame();
  const [isZoomed, setIsZoomed] = useState(false);
  const caption = photos[currentIndex]?.caption;

  function changePage(index: number) {
    setIsZoomed(false);
    onIndexChange(index);
  }

  return (
    <View className="flex-1 bg-scrim" collapsable={false} onAccessibilityEscape={onClose}>
      <Pager
        items={photos}
        pageSize={{width, height}}
        currentIndex={currentIndex}
        onIndexChange={changePage}
        isSwipeEnabled={!isZoomed}
        renderPage={(photo, page) => (
          <View
            accessible
            role="img"
            tabIndex={page.isCurrent ? 0 : -1}
            aria-label={t('common.photoLabel', {
              name: title,
              position: page.index + 1,
              count: photos.length,
            })}>
            <ZoomablePhoto
              photo={photo}
              frame={{width, height}}
              page={page}
              isZoomed={isZoomed}
              onZoomedChange={setIsZoomed}
            />
          </View>
        )}
      />
      <View className="absolute inset-x-0 top-0 bg-scrim/60" style={{paddingTop: insets.top}}>
        <View className="min-h-14 flex-row items-center gap-2 pl-4 pr-1">
          <AppText
            role="heading"
            variant="strong"
            color="on-accent"
            numberOfLines={1}
            className="flex-1">
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} color="on-accent" onPress={onClose} />
        </View>
      </View>
      <View
        className="absolute inset-x-0 bottom-0 bg-scrim/60"
        style={{paddingBottom: insets.bottom}}>
        {caption && !isZoomed ? (
          <AppText color="on-accent" className="px-4 py-3 text-center">
            {caption}
          </AppText>
        ) : null}
        <PagerControls
          currentIndex={currentIndex}
          pageCount={photos.length}
          color="on-accent"
          onIndexChange={changePage}
        />
      </View>
    </View>
  );
}

/** Zoomable photos, full screen. Android's back button closes it. */
export function PhotoViewer({isOpen, ...contentProps}: ContentProps & {isOpen: boolean}) {
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isOpen && isFocused}
      onRequestClose={contentProps.onClose}
      aria-label={contentProps.title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent>
      {/* On Android a Modal is a separate window, which the app's gesture root does not cover. */}
      <GestureHandlerRootView>
        <ViewerContent {...contentProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
