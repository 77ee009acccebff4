import {Animated, Easing, Platform} from 'react-native';

/** Creates an eased animation of `progress` to 1. It can drive only an opacity or a transform. */
export function createProgressAnimation(
  progress: Animated.Value,
  durationMs: number,
): Animated.CompositeAnimation {
  return Animated.timing(progress, {
    toValue: 1,
    duration: durationMs,
    easing: Easing.out(Easing.quad),
    useNativeDriver: Platform.OS === 'android',
  });
}
