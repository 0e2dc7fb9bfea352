import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import type { DateInputProps } from './date-field.types';

// Without an upper bound a browser accepts six-digit years.
const LAST_DATE = '9999-12-31';

const INVISIBLE_COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function DateInput({ mode, label, value, onChange, min, max, disabled, children }: DateInputProps) {
  const { colors, fonts, radius, size, space } = useTheme();
  // What is half typed stays here, so that the owner of `value` sees only whole values in range.
  const [typed, setTyped] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);

  const visible: CSSProperties = {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: `0 ${space.md}px`,
    border: 0,
    borderRadius: radius.control,
    outlineColor: colors.primary,
    background: 'none',
    color: value || typed ? colors.text : colors.placeholder,
    ...fonts.regular,
    fontSize: 16,
  };

  const input = (
    <input
      type={mode}
      aria-label={label}
      value={typed ?? value ?? ''}
      min={mode === 'date' ? (min ?? '1900-01-01') : undefined}
      max={mode === 'date' ? (max ?? LAST_DATE) : undefined}
      disabled={disabled}
      style={children ? INVISIBLE_COVER : visible}
      onClick={children ? (event) => event.currentTarget.showPicker() : undefined}
      onFocus={(event) => setFocused(event.currentTarget.matches(':focus-visible'))}
      onChange={({ currentTarget }) => {
        const { valid } = currentTarget.validity;
        setTyped(valid ? null : currentTarget.value);
        if (valid) onChange(currentTarget.value || null);
      }}
      onBlur={() => {
        setTyped(null);
        setFocused(false);
      }}
    />
  );
  if (!children) return input;
  return (
    <View
      style={{
        minHeight: size.touch,
        justifyContent: 'center',
        borderRadius: radius.control,
        backgroundColor: focused ? colors.inset : undefined,
      }}
    >
      {children}
      {input}
    </View>
  );
}
