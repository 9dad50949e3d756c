import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, use} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {OfflineBanner} from './OfflineBanner';
import {ScreenHeader} from './ScreenHeader';

type Props = {
  /** The title, or an element that replaces it. */
  header: ReactNode;
  children: ReactNode;
};

/** The frame of every screen: header, offline banner, safe areas and keyboard avoidance. */
export function Screen({header, children}: Props) {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    // Android's edge-to-edge window does not resize for the keyboard, so both platforms pad.
    // The keyboard covers the bottom inset, so the offset subtracts paddingBottom.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      className="flex-1 bg-canvas">
      <ScreenHeader>{header}</ScreenHeader>
      <OfflineBanner />
      <View className="flex-1" style={{paddingBottom}}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
