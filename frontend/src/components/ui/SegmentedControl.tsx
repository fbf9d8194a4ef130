import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type ColorRole } from '../../theme';
import { TAB_LIST_PROPS } from './tabListProps';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

type SegmentedControlVariant = 'surface' | 'header';

const COLORS_BY_VARIANT: Record<
  SegmentedControlVariant,
  Record<'track' | 'thumb' | 'text' | 'selectedText', ColorRole>
> = {
  surface: { track: 'neutralFill', thumb: 'progress', text: 'text', selectedText: 'onProgress' },
  header: { track: 'headerInset', thumb: 'onHeader', text: 'onHeader', selectedText: 'headerInset' },
};

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** On the header its segments are tabs. On a surface they are the radio buttons of a form. */
  variant?: SegmentedControlVariant;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'surface',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { track, thumb, text, selectedText } = COLORS_BY_VARIANT[variant];
  const hasTabs = variant === 'header';
  return (
    <View
      {...(hasTabs ? TAB_LIST_PROPS : { role: 'radiogroup' })}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={hasTabs ? 'tab' : 'radio'}
            aria-label={option.label}
            aria-selected={hasTabs ? isSelected : undefined}
            aria-checked={hasTabs ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasTabs && styles.equalWidth]}
          >
            <View style={[styles.thumb, { backgroundColor: colors[isSelected ? thumb : track] }]}>
              <Text variant="fieldLabel" color={isSelected ? selectedText : text} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: { flexGrow: 1, padding: THUMB_INSET },
  equalWidth: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - THUMB_INSET,
  },
});
