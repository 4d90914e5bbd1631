import { createStyles } from '@/theme/createStyles';

/** The box that all inputs and picker buttons share. */
export const useFieldStyles = createStyles(({ colors, radius, sizes, spacing, typography }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  invalid: { borderColor: colors.danger },
  // The box shows the focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.ms + spacing.xxs,
    paddingVertical: spacing.ms,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
