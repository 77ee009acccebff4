import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../theme';

export const styles = StyleSheet.create({
  skeleton: {gap: spacing.md},
  block: {borderRadius: radii.lg, backgroundColor: colors.surfaceRaised},
});
