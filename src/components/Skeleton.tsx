import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';

/** Pulses the `bg-track` shapes inside it, and reads as "Loading". */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('components');
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true));
    }
  }, [isMotionReduced, opacity]);
  return (
    <Animated.View style={pulseStyle}>
      <View
        accessible
        role="progressbar"
        aria-label={t('loading')}
        className="gap-3"
      >
        {children}
      </View>
    </Animated.View>
  );
}

export function SkeletonRow(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-12 w-12 rounded-field bg-track" />
      <View className="flex-1 gap-2">
        <View className="h-4 w-3/5 rounded-full bg-track" />
        <View className="h-3 w-2/5 rounded-full bg-track" />
      </View>
    </View>
  );
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonRow />
          <View className="h-4 w-1/2 rounded-full bg-track" />
          <View className="h-2 rounded-full bg-track" />
        </Card>
      ))}
    </Skeleton>
  );
}

export function SkeletonRows({ count = 5 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      <Card>
        {Array.from({ length: count }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </Card>
    </Skeleton>
  );
}
