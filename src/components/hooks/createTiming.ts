import {Animated, Easing, Platform} from 'react-native';

/** Creates an eased animation of an opacity or a transform. */
export function createTiming(
  value: Animated.Value,
  toValue: number,
  durationMs: number,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: durationMs,
    easing: Easing.out(Easing.quad),
    useNativeDriver: Platform.OS === 'android',
  });
}
