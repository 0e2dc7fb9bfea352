import type { ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './text';

export interface FieldProps {
  label: string;
  required?: boolean;
  error?: string;
  hint?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  focused?: boolean;
  counter?: { length: number; limit: number };
  children: ReactNode;
}

/** The label, box and message around any input. */
export function FieldFrame(props: FieldFrameProps) {
  const { label, required, error, hint, disabled, focused, counter } = props;
  const styles = useFieldStyles();
  const message = error || hint;
  return (
    <View style={[styles.field, props.style]}>
      {/* The input carries the same label, so this one is not read twice. */}
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
        {required && (
          <Text variant="label" tone="danger">
            {' *'}
          </Text>
        )}
      </Text>
      <View
        style={[
          styles.box,
          disabled && styles.disabled,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {props.children}
      </View>
      {message || counter ? (
        <View style={styles.below}>
          <Text
            variant="meta"
            style={styles.message}
            {...(error ? { tone: 'danger', role: 'alert', 'aria-live': 'polite' } : {})}
          >
            {message}
          </Text>
          {counter && (
            <Text variant="meta" tabular tone={counter.length > counter.limit ? 'danger' : undefined}>
              {counter.length}/{counter.limit}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

export const useFieldStyles = makeStyles(({ colors, fonts, type, radius, size, space }) => ({
  field: { gap: 6 },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0px 0px 0px 1px ${colors.danger}` },
  disabled: { borderColor: colors.hairline, backgroundColor: colors.inset },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    ...fonts.regular,
    fontSize: type.input.fontSize,
    color: colors.text,
    // The box around the input shows the focus.
    ...(Platform.OS === 'web' && { outlineStyle: 'solid', outlineWidth: 0 }),
  },
  below: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
}));
