import {type RefObject, useEffect, useRef} from 'react';
import {Keyboard, type ScrollView} from 'react-native';

// On Android, Screen starts to make room for the keyboard only at keyboardDidShow.
const LAYOUT_DELAY_MS = 150;

/** Returns the ref of a scroll view whose last field and button stay above the keyboard. */
export function useScrollToEndOnKeyboard(): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      setTimeout(() => scrollRef.current?.scrollToEnd(), LAYOUT_DELAY_MS);
    });
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
