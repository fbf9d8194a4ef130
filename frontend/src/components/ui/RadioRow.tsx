import type { ReactElement, ReactNode } from 'react';
import { borderWidths, createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

const ICONS_BY_ROLE: Record<'radio' | 'checkbox', { selected: IconName; unselected: IconName }> = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

interface RadioRowProps {
  title: string;
  subtitle?: string;
  selected: boolean;
  onPress: () => void;
  /** `checkbox` when several rows can be selected together. */
  role?: keyof typeof ICONS_BY_ROLE;
  trailing?: ReactNode;
  disabled?: boolean;
  'aria-label'?: string;
}

export function RadioRow({
  title,
  subtitle,
  selected,
  role = 'radio',
  trailing,
  disabled = false,
  ...touchableProps
}: RadioRowProps): ReactElement {
  const styles = useStyles();
  const icons = ICONS_BY_ROLE[role];
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      style={[styles.row, selected && styles.selected, disabled && styles.disabled]}
      {...touchableProps}
    >
      <Icon name={selected ? icons.selected : icons.unselected} size="lg" color={selected ? 'progress' : 'textMuted'} />
      <RowText title={title} subtitle={subtitle} titleColor={disabled ? 'textMuted' : 'text'} trailing={trailing} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // An outline thickens the border without moving the content.
  selected: {
    borderColor: colors.progress,
    outlineColor: colors.progress,
    outlineStyle: 'solid',
    outlineWidth: borderWidths.regular,
  },
  disabled: { borderColor: colors.neutralFill, backgroundColor: colors.neutralFill },
}));
