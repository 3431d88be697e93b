// A text input with its label above it, and its hint or error below it.

import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing, typography } from '../../theme/tokens';
import { AppText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" aria-hidden>
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
          style,
        ]}
      />
      {(errorMessage ?? hint) !== undefined && (
        <AppText
          variant="caption"
          color={errorMessage ? 'danger' : 'textSecondary'}
        >
          {errorMessage ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  // No lineHeight: on iOS it shifts the text of a single-line input off centre.
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
