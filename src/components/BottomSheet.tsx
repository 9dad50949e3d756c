import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, KeyboardAvoidingView, Modal, Pressable, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {KeyboardAwareScrollView} from './KeyboardAwareScrollView';

type Props = {title: string; isOpen: boolean; onClose: () => void; children: ReactNode};

/** Its children mount each time it opens. Android's back button closes it. */
export function BottomSheet({title, isOpen, onClose, children}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A Modal would stay above the screen that a notification or a link opens.
  const isVisible = useIsFocused() && isOpen;

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent>
      <View
        className="flex-1 bg-scrim/60"
        style={{paddingTop: insets.top}}
        // A flattened view is not its children's native parent, and so gets no escape gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          className="flex-1">
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="min-h-6 flex-1"
          />
          <View className="shrink rounded-t-sheet bg-canvas" style={{paddingBottom: insets.bottom}}>
            <View className="mt-3 h-1 w-10 self-center rounded-full bg-muted/40" />
            <View className="flex-row items-center pl-5 pr-2 pt-1">
              <AppText role="heading" variant="title" className="flex-1">
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <KeyboardAwareScrollView>
              <View className="gap-4 px-4 pb-6 pt-2">{children}</View>
            </KeyboardAwareScrollView>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
