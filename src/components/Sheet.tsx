import X from 'lucide-react-native/icons/x';
import {
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM_COLOR } from '../themes/palettes';
import { ThemeScope } from '../themes/ThemeProvider';
import { IconButton } from './IconButton';
import { KeyboardScrollView, SheetDepthContext } from './KeyboardScrollView';
import { SCREEN_MARGIN } from './Screen';
import { useSheetDismissal } from './sheetDismissal';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useSheetMotion } from './useSheetMotion';

export interface SheetControlProps {
  isOpen: boolean;
  /** Called by Close, the scrim, a downward drag and Android's back button. */
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  subtitle?: string;
  /** A picture before the title. Large text needs its width, and omits it. */
  leading?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` scrolls itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  leading,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation('components');
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const parentDepth = useContext(SheetDepthContext);
  // A modal covers every screen, including one that a link opens. The sheet is
  // hidden rather than closed, so that its form keeps the typed text.
  const isScreenFocused = useIsScreenFocused();
  const isPresented = isOpen && isScreenFocused;
  const { isVisible, panGesture, panelStyle, scrimStyle } = useSheetMotion(
    isPresented,
    onClose,
  );
  useSheetDismissal(isVisible);
  // `KeyboardAvoidingView` does not avoid a keyboard that opened before it mounted.
  useEffect(() => {
    if (isPresented) {
      Keyboard.dismiss();
    }
  }, [isPresented]);

  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <ThemeScope>
          <Animated.View style={[styles.scrim, scrimStyle]}>
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              className="flex-1"
            />
          </Animated.View>
          {/* An edge-to-edge modal is not resized on Android, so both platforms need padding. */}
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[
              styles.container,
              { paddingTop: insets.top + SCREEN_MARGIN },
            ]}
          >
            <Animated.View style={[styles.panel, panelStyle]}>
              <View
                onAccessibilityEscape={onClose}
                className="shrink rounded-t-sheet bg-surface"
                style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
              >
                <GestureDetector gesture={panGesture}>
                  <View collapsable={false} className="gap-3 px-5 pb-3 pt-2.5">
                    <View className="h-1 w-10 self-center rounded-full bg-track" />
                    <View className="flex-row items-center gap-3">
                      {!isLargeText && leading}
                      <View className="flex-1">
                        <Text
                          variant="heading"
                          role="heading"
                          numberOfLines={3}
                        >
                          {title}
                        </Text>
                        {subtitle !== undefined && (
                          <Text variant="caption" numberOfLines={2}>
                            {subtitle}
                          </Text>
                        )}
                      </View>
                      <IconButton
                        icon={X}
                        label={t('close')}
                        variant="field"
                        onPress={onClose}
                      />
                    </View>
                  </View>
                </GestureDetector>
                <SheetDepthContext value={parentDepth + 1}>
                  {isScrollable ? (
                    <KeyboardScrollView
                      alwaysBounceVertical={false}
                      className="grow-0"
                      contentContainerClassName="px-5"
                    >
                      {children}
                    </KeyboardScrollView>
                  ) : (
                    children
                  )}
                  {footer ? (
                    <View className="gap-2 px-5 pt-4">{footer}</View>
                  ) : null}
                </SheetDepthContext>
              </View>
            </Animated.View>
          </KeyboardAvoidingView>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: SCRIM_COLOR },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
});
