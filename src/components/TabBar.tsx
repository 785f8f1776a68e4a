import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import { useContext, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FLOATING_SHADOW } from '../themes/palettes';
import { useTheme } from '../themes/ThemeProvider';
import { Text } from './Text';
import { VerticalGradient } from './VerticalGradient';

const MIN_BOTTOM_MARGIN = 12;

/** The floating tab bar. It reports its height, so that screens scroll clear of it. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      className="absolute bottom-0 w-full px-4"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
    >
      <VerticalGradient color={colors.background} opacities={[0, 0.9, 1, 1]} />
      <View
        role="tablist"
        className="w-full max-w-[480px] flex-row self-center rounded-full border border-track bg-surface p-1"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isFocused = state.index === index;
          const color = isFocused ? 'primary' : 'textMuted';
          const selectTab = (): void => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          };
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isFocused}
              onPress={selectTab}
              className={clsx(
                'min-h-13 flex-1 items-center justify-center gap-0.5 rounded-full py-1 active:opacity-70',
                isFocused ? 'bg-primarySoft' : 'bg-surface',
              )}
            >
              <View aria-hidden>
                {options?.tabBarIcon?.({
                  focused: isFocused,
                  color: colors[color],
                  size: 22,
                })}
              </View>
              <Text
                variant="micro"
                weight={isFocused ? 'medium' : 'regular'}
                color={color}
                numberOfLines={1}
              >
                {options?.title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
