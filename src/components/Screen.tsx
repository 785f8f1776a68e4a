import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollView,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../themes/ThemeProvider';
import { GradientBackground } from './GradientBackground';
import { KeyboardScrollView } from './KeyboardScrollView';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';
import { VerticalGradient } from './VerticalGradient';

export const SCREEN_MARGIN = 16;

const BottomClearanceContext = createContext(0);

/** Padding that keeps scrolling content inside the margins and clear of the tab bar and home bar. */
export function useContentPadding(): ViewStyle {
  const bottomClearance = useContext(BottomClearanceContext);
  return {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: bottomClearance + SCREEN_MARGIN,
  };
}

/** Fades out the content that scrolls behind the footer. */
function FooterFade(): ReactElement {
  const { colors } = useTheme();
  return (
    <View pointerEvents="none" className="absolute inset-x-0 -top-4 h-4">
      <VerticalGradient color={colors.background} opacities={[0, 1]} />
    </View>
  );
}

interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The gradient, safe areas and keyboard avoidance, for content that scrolls itself (a `List`). */
export function ScreenFrame({
  header,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  return (
    <View className="flex-1 bg-background">
      <GradientBackground />
      {/* Android renders edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        style={styles.fill}
      >
        <View
          className="w-full max-w-[640px] flex-1 self-center"
          style={{
            paddingTop: Math.max(insets.top, SCREEN_MARGIN / 2),
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          {header}
          <BottomClearanceContext.Provider value={footer ? 0 : bottomInset}>
            {children}
          </BottomClearanceContext.Provider>
          {footer ? (
            <View
              className="gap-2 bg-background px-4 pt-2"
              style={{
                paddingBottom:
                  Math.max(bottomInset, SCREEN_MARGIN / 2) + SCREEN_MARGIN / 2,
              }}
            >
              <FooterFade />
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScrollContentProps {
  onRefresh?: RefreshHandler;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

function ScrollContent({
  onRefresh,
  scrollRef,
  children,
}: ScrollContentProps): ReactElement {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      contentContainerStyle={contentPadding}
    >
      {children}
    </KeyboardScrollView>
  );
}

/** A scrolling screen whose children are stacked with the standard gap. */
export function Screen({
  header,
  footer,
  ...content
}: ScreenFrameProps & ScrollContentProps): ReactElement {
  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollContent {...content} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
