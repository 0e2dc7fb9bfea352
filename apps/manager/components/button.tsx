import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { inkOf, Text, type InkProps } from './text';
import { Touchable } from './touchable';

const INK = {
  primary: { color: 'onPrimary' },
  outline: { color: 'primary' },
  link: { color: 'primary' },
  danger: { color: 'onDanger' },
  dangerSoft: { color: 'danger', tone: 'danger' },
} as const satisfies Record<string, InkProps>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INK;
  icon?: IconName;
  /** Shows a spinner in place of the label and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Lower and with a smaller label, for use inside cards and rows. */
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, loading = false, disabled = false, style } = props;
  const styles = useStyles();
  const theme = useTheme();
  const ink = INK[variant];
  const compact = props.compact ?? variant === 'link';
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.base, compact && styles.compact, styles[variant], disabled && styles.disabled, style]}
    >
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && <Icon name={icon} size={compact ? 18 : 20} {...ink} />}
        <Text variant={compact ? 'label' : 'title'} align="center" style={styles.label} {...ink}>
          {label}
        </Text>
      </View>
      {loading && <ActivityIndicator aria-hidden color={inkOf(theme, ink.color)} style={styles.spinner} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, size, space }) => ({
  base: {
    minHeight: size.control,
    minWidth: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.section,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: 14 },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1.5, borderColor: colors.primary },
  link: { paddingHorizontal: space.xs },
  danger: { backgroundColor: colors.danger },
  dangerSoft: { backgroundColor: tones.danger.tint },
  disabled: { opacity: 0.45 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', alignSelf: 'center' },
}));
