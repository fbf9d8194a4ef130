import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useInputStyles } from './useInputStyles';

interface SelectFieldProps extends FieldProps {
  /** The chosen option as the user reads it, or "" when there is none. */
  valueText: string;
  onPress: () => void;
}

/** Looks like a TextField and opens the caller's picker. */
export function SelectField({ valueText, onPress, ...fieldProps }: SelectFieldProps): ReactElement {
  const styles = useInputStyles();
  const text = valueText || 'Choose';
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[styles.frame, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Stack flex={1}>
          <Text variant="input" color={valueText ? 'text' : 'textMuted'}>
            {text}
          </Text>
        </Stack>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
    </Field>
  );
}
