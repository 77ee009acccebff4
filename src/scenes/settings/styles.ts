import {StyleSheet} from 'react-native';

import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  about: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md},
});
