import {type ReactElement, useEffect, useState} from 'react';
import {Animated, type DimensionValue, View} from 'react-native';
import {useTranslator} from '../../i18n/TranslatorContext';
import {durationsMs, opacities} from '../../theme';
import {createProgressAnimation} from '../hooks/createProgressAnimation';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {styles} from './styles';

interface SkeletonProps {
  /** One placeholder block is drawn for each height. */
  heights: number[];
  width?: DimensionValue;
}

export function Skeleton({
  heights,
  width = '100%',
}: SkeletonProps): ReactElement {
  const {translate} = useTranslator();
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const opacity = progress.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, opacities.dimmed, 1],
  });

  useEffect(() => {
    if (isReducedMotion) {
      return;
    }
    const animation = Animated.loop(
      createProgressAnimation(progress, durationsMs.pulse),
    );
    animation.start();
    return () => animation.stop();
  }, [isReducedMotion, progress]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[styles.skeleton, {width, opacity}]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, {height}]} />
      ))}
    </Animated.View>
  );
}
