import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  container: {gap: spacing.md},
  // Covers the boxes to receive taps and the paste menu. The minimal font size makes
  // a tap put the cursor at the end, and a non-zero opacity keeps it visible to TalkBack.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    fontSize: 1,
    opacity: 0.02,
  },
});
