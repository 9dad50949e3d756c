import {fireEvent, screen} from '@testing-library/react-native';
import {Keyboard, Modal} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {openSpaceSheet} from '@/testing/spaceActions';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const getModal = () => screen.UNSAFE_getByType(Modal);

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

it('closes on the Android back button', async () => {
  await openSpaceSheet();

  fireEvent(getModal(), 'requestClose');

  expect(getModal().props.visible).toBe(false);
});

it("closes on VoiceOver's escape gesture", async () => {
  await openSpaceSheet();

  fireEvent(screen.getByRole('button', {name: 'Save space'}), 'accessibilityEscape');

  expect(getModal().props.visible).toBe(false);
});

it('hides when its screen loses focus', async () => {
  await openSpaceSheet();

  fireEvent.press(screen.getByLabelText(/^Cart/));

  expect(getModal().props.visible).toBe(false);
});

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openSpaceSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('does not animate when motion is reduced', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  await openSpaceSheet();

  expect(getModal().props.animationType).toBe('none');
});
