import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '../../theme';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { useInputStyles } from './useInputStyles';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

/** With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  labelAction,
  hint,
  error,
  leading,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} labelAction={labelAction} hint={hint} error={error}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.progress}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            size="md"
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.trailingButton}
          />
        )}
      </View>
    </Field>
  );
}
