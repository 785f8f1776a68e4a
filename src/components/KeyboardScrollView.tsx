import {
  createContext,
  useCallback,
  useContext,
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
import { getVisibleSheetCount } from './sheetDismissal';

/** Space below the focused input, for its error or hint. */
const INPUT_CLEARANCE = 56;

/** The number of sheets around a component. */
export const SheetDepthContext = createContext(0);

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
  const sheetDepth = useContext(SheetDepthContext);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current as ScrollView);

  const revealFocusedInput = useCallback(() => {
    const input = TextInput.State.currentlyFocusedInput();
    const content = contentRef.current;
    // An input in a sheet above this view is measured from that sheet's origin.
    const isCovered = getVisibleSheetCount() > sheetDepth;
    if (!input || !content || isCovered) {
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
  }, [sheetDepth]);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      // Lets a hardware keyboard scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => {
        const { height } = nativeEvent.layout;
        const hasShrunk = height < viewport.current.height;
        viewport.current.height = height;
        // On Android, `KeyboardAvoidingView` shrinks this view after `keyboardDidShow`.
        if (hasShrunk && Keyboard.isVisible()) {
          revealFocusedInput();
        }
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
