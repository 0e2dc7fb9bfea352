import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';
import { FieldFrame, useFieldStyles, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  password?: boolean;
  /** Shows a counter. Longer text is kept for the form to refuse, so a paste is never cut short. */
  limit?: number;
  /** A unit after the value, such as "min". */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, required, error, hint, disabled, style, password, limit, suffix, ...input } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const counter = limit === undefined ? undefined : { length: input.value?.length ?? 0, limit };
  return (
    <FieldFrame {...{ label, required, error, hint, disabled, style, focused, counter }}>
      <TextInput
        aria-label={label}
        aria-required={required}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || hint}
        readOnly={disabled}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        {...(password && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[fieldStyles.input, input.multiline && styles.multiline]}
      />
      {suffix ? (
        <Text color="textMeta" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {password && (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(revealed ? 'common.field.hidePassword' : 'common.field.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, paddingTop: 12, textAlignVertical: 'top' },
  suffix: { paddingRight: 12 },
});
