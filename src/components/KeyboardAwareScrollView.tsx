import {createContext, type Ref, useImperativeHandle, useMemo, useRef} from 'react';
import {ScrollView, type ScrollViewProps, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

// Room for a gap of 24, a button of 56 and a margin of 16 under the focused field.
const BOTTOM_CLEARANCE = 96;
const TOP_CLEARANCE = 8;

type FieldScroller = {
  setFocusedField: (field: View | null) => void;
  scrollToFocusedField: () => void;
};

export const FieldScrollerContext = createContext<FieldScroller | null>(null);

type Props = Pick<ScrollViewProps, 'refreshControl' | 'children'> & {ref?: Ref<ScrollView>};

/**
 * Keeps the focused TextField and the button under it in view when the keyboard shrinks the
 * viewport. KeyboardAvoidingView only pads; it scrolls nothing.
 */
export function KeyboardAwareScrollView({ref, refreshControl, children}: Props) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const viewport = useRef({y: 0, height: 0});
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  const fieldScroller = useMemo<FieldScroller>(
    () => ({
      setFocusedField(field) {
        focusedField.current = field;
      },
      scrollToFocusedField() {
        if (!contentRef.current) {
          return;
        }
        focusedField.current?.measureLayout(contentRef.current, (_x, top, _width, height) => {
          const bottomAlignedY = top + height + BOTTOM_CLEARANCE - viewport.current.height;
          const y = Math.min(bottomAlignedY, top - TOP_CLEARANCE);
          if (y > viewport.current.y) {
            scrollRef.current?.scrollTo({y, animated: !isMotionReduced});
          }
        });
      },
    }),
    [isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => {
        viewport.current.y = nativeEvent.contentOffset.y;
      }}
      onLayout={({nativeEvent}) => {
        viewport.current.height = nativeEvent.layout.height;
        fieldScroller.scrollToFocusedField();
      }}>
      <FieldScrollerContext value={fieldScroller}>
        <View ref={contentRef}>{children}</View>
      </FieldScrollerContext>
    </ScrollView>
  );
}
