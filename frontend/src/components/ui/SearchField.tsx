import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, sizes, useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './useInputStyles';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  variant?: 'surface' | 'header';
}

export function SearchField({ label, variant = 'surface', ...inputProps }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.frame, variant === 'header' && styles.onHeader]}>
      <Icon name="search-outline" color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.progress}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={inputStyles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear text"
          size="md"
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
          style={inputStyles.trailingButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ onHeader: { minHeight: sizes.touchTarget, borderWidth: 0 } });
