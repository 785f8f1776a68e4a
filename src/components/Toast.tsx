import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { FLOATING_SHADOW } from '../themes/palettes';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_TONES = {
  success: { icon: CircleCheck, color: 'success', durationMs: 3000 },
  info: { icon: Info, color: 'primary', durationMs: 4000 },
  error: { icon: CircleAlert, color: 'danger', durationMs: 6000 },
} as const;

type ToastTone = keyof typeof TOAST_TONES;

/** Shows and announces a brief message. An open sheet covers it, so use a `Notice` there. */
export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({
    type: tone,
    text1: message,
    visibilityTime: TOAST_TONES[tone].durationMs,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast(tone: ToastTone): ToastConfig[string] {
  const { icon, color } = TOAST_TONES[tone];
  return ({ text1, isVisible }) =>
    isVisible && (
      <View
        className="mx-4 max-w-[90%] flex-row items-center gap-2.5 rounded-card border border-track bg-surface px-4 py-3"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Icon icon={icon} color={color} />
        <Text variant="caption" weight="medium" color="text" className="shrink">
          {text1}
        </Text>
      </View>
    );
}

const TOAST_CONFIG: ToastConfig = {
  success: renderToast('success'),
  info: renderToast('info'),
  error: renderToast('error'),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
