import {act, fireEvent} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, StyleSheet, View} from 'react-native';

type TestElement = Parameters<typeof fireEvent>[0];

const WINDOW_HEIGHT = 640;

/** Lays out `avoidingView` over the whole window, and emits the platform's keyboard event. */
export async function showKeyboard(avoidingView: TestElement, height: number): Promise<void> {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => {
    fireEvent(avoidingView.findByType(View), 'layout', {
      persist() {},
      nativeEvent: {layout: {y: 0, height: WINDOW_HEIGHT}},
    });
    DeviceEventEmitter.emit(eventName, {endCoordinates: {screenY: WINDOW_HEIGHT - height, height}});
  });
}

export function getKeyboardPadding(avoidingView: TestElement): number {
  return StyleSheet.flatten(avoidingView.findByType(View).props.style).paddingBottom;
}
