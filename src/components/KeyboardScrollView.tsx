import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type ScrollViewProps,
} from 'react-native';

/** Space below the focused input, for its error or hint. */
const INPUT_CLEARANCE = 56;

interface KeyboardScrollViewProps extends Omit<
  ScrollViewProps,
  'onLayout' | 'onScroll'
> {
  ref?: Ref<ScrollView>;
}

/** A column with the standard gap that scrolls its focused input into view when the keyboard opens. */
export function KeyboardScrollView({
  ref,
  children,
  ...props
}: KeyboardScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current as ScrollView);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const content = contentRef.current;
      if (!input || !content) {
        return;
      }
      // The callback does not run for an input outside `content`.
      input.measureLayout(content, (_left, top, _width, height) => {
        const minimumOffset = Math.min(
          top + height + INPUT_CLEARANCE - viewport.current.height,
          top,
        );
        if (viewport.current.offset < minimumOffset) {
          scrollRef.current?.scrollTo({ y: minimumOffset });
        }
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      // Lets a hardware keyboard scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} className="grow gap-3">
        {children}
      </View>
    </ScrollView>
  );
}
