import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { ButtonAction } from './Button';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  /** A link at the end of the label's row, such as "Forgot password". */
  labelAction?: ButtonAction;
  /** Shown under the control while there is no `error`. */
  hint?: string;
  error?: string;
}

/** The label, hint and error around a form control. */
export function Field({
  label,
  labelAction,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack style={styles.field}>
      <Row justify="space-between" wrap>
        <Text variant="fieldLabel">{label}</Text>
        {labelAction && (
          <Touchable onPress={labelAction.onPress} style={styles.labelAction}>
            <Text variant="fieldLabel" color="accent" align="right">
              {labelAction.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
  labelAction: { flexShrink: 1, justifyContent: 'center', marginVertical: -spacing.md, paddingVertical: spacing.md },
});
