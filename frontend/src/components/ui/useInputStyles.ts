import { borderWidths, createThemedStyles, radius, sizes, spacing, typography } from '../../theme';

/** Shared by TextField, SearchField and SelectField. */
export const useInputStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radius.control,
    borderWidth: borderWidths.regular,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.progress,
    outlineColor: colors.progress,
    outlineStyle: 'solid',
    outlineWidth: borderWidths.regular,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.none,
    paddingVertical: spacing.sm,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // The text scrolls inside. An input that grew while typing would move its caret under the keyboard.
  multilineInput: { height: 144, paddingVertical: spacing.md, textAlignVertical: 'top' },
  trailingButton: { marginRight: -spacing.md },
}));
