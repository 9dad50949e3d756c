import {fireEvent, render, screen} from '@testing-library/react-native';
import {Keyboard, ScrollView, View} from 'react-native';

import {KeyboardAwareScrollView} from './KeyboardAwareScrollView';
import {TextField} from './TextField';

const FIELD_TOP = 400;
const FIELD_HEIGHT = 80;

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

const getField = () => screen.getByLabelText('Name');

function resizeViewport(height: number) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {nativeEvent: {layout: {height}}});
}

beforeEach(() => {
  scrollTo.mockClear();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, FIELD_TOP, 328, FIELD_HEIGHT));
  render(
    <KeyboardAwareScrollView>
      <TextField label="Name" />
    </KeyboardAwareScrollView>,
  );
});

it('leaves room for a button under the focused field when the viewport shrinks', () => {
  fireEvent(getField(), 'focus');

  resizeViewport(250);

  expect(scrollTo).toHaveBeenCalledWith({y: FIELD_TOP + FIELD_HEIGHT + 96 - 250, animated: true});
});

it('keeps the label in view when the button does not fit', () => {
  fireEvent(getField(), 'focus');

  resizeViewport(120);

  expect(scrollTo).toHaveBeenCalledWith({y: FIELD_TOP - 8, animated: true});
});

it('scrolls to a field that gains focus while the keyboard is open', () => {
  resizeViewport(250);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

  fireEvent(getField(), 'focus');

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

it('does not scroll when the field and its button are in view', () => {
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {nativeEvent: {contentOffset: {y: 350}}});
  fireEvent(getField(), 'focus');

  resizeViewport(250);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll to a field that has lost focus', () => {
  fireEvent(getField(), 'focus');
  fireEvent(getField(), 'blur');

  resizeViewport(250);

  expect(scrollTo).not.toHaveBeenCalled();
});
