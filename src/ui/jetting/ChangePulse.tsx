import { type ReactNode, useEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

/** Briefly enlarges `children` when `value` changes. Reanimated skips the animation under Reduce Motion. */
export function ChangePulse({ value, children }: { value: string | number; children: ReactNode }): ReactNode {
  const scale = useSharedValue(1);
  const previousValueRef = useRef(value);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (previousValueRef.current === value) return;
    previousValueRef.current = value;
    scale.set(withSequence(withTiming(1.06, { duration: 80 }), withTiming(1, { duration: 160 })));
  }, [scale, value]);

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
