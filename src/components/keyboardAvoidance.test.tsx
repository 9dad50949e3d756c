import {screen} from '@testing-library/react-native';
import {Keyboard, KeyboardAvoidingView, Modal, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {pressButton} from '@/testing/interactions';
import {getKeyboardPadding, showKeyboard} from '@/testing/keyboard';
import {renderApp} from '@/testing/renderApp';
import {renderSearch, typeSearchText} from '@/testing/shopActions';
import {openSpaceSheet} from '@/testing/spaceActions';

const KEYBOARD_HEIGHT = 300;
const BOTTOM_INSET = 34;

beforeEach(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({top: 0, right: 0, bottom: BOTTOM_INSET, left: 0});
});

it('pads a screen in a tab by the keyboard height', async () => {
  await renderApp({tab: 'AccountTab'});
  const avoidingView = screen.UNSAFE_getByType(KeyboardAvoidingView);

  await showKeyboard(avoidingView, KEYBOARD_HEIGHT);

  expect(getKeyboardPadding(avoidingView)).toBe(KEYBOARD_HEIGHT);
});

it('counts the bottom inset once on a screen that covers the tabs', async () => {
  await renderApp({tab: 'AccountTab'});
  await pressButton('Sign in');
  const avoidingView = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)!;

  await showKeyboard(avoidingView, KEYBOARD_HEIGHT);

  expect(getKeyboardPadding(avoidingView)).toBe(KEYBOARD_HEIGHT - BOTTOM_INSET);
});

it('counts the bottom inset once in a sheet', async () => {
  await openSpaceSheet();
  const avoidingView = screen.UNSAFE_getByType(Modal).findByType(KeyboardAvoidingView);

  await showKeyboard(avoidingView, KEYBOARD_HEIGHT);

  expect(getKeyboardPadding(avoidingView)).toBe(KEYBOARD_HEIGHT - BOTTOM_INSET);
});

it('passes the first tap to a button in screens and sheets', async () => {
  await openSpaceSheet();

  const tapModes = screen
    .UNSAFE_getAllByType(ScrollView)
    .map(scrollView => scrollView.props.keyboardShouldPersistTaps);

  expect(new Set(tapModes)).toEqual(new Set(['handled']));
});

it('dismisses the keyboard before a guest is sent to Sign-in', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderSearch();
  await typeSearchText('rattan');

  await pressButton(/Rattan Mirror.*favourites/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
