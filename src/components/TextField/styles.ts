import {StyleSheet} from 'react-native';
import {colors, fonts, radii, spacing, typography} from '../../theme';

export const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  field: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focusedField: {borderColor: colors.textSecondary},
  invalidField: {borderColor: colors.accentText},
  input: {
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    color: colors.text,
    fontFamily: fonts.extraBold,
    fontSize: typography.body.fontSize,
    // The border of the field indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 148,
    fontFamily: fonts.semiBold,
    verticalAlign: 'top',
  },
  labelRow: {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  label: {flex: 1},
  underline: {position: 'absolute', left: 0, right: 0, bottom: 0, height: 3},
});
