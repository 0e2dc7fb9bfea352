import { Platform, Switch, View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

export function SwitchRow({ label, value, onChange, description, icon, disabled }: SwitchRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {/* The words widen the switch's target; keyboards and screen readers use the switch itself. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.main}
      >
        {icon && <Icon name={icon} color="brand" />}
        <View style={styles.words}>
          <Text variant="label">{label}</Text>
          {description ? <Text variant="meta">{description}</Text> : null}
        </View>
      </Touchable>
      <View>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={colors.switchThumb}
          {...(Platform.OS === 'web' && {
            activeThumbColor: colors.switchThumb,
            style: styles.browserSwitch,
          })}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  browserSwitch: { height: 24 },
}));
