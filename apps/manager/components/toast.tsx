import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';

const ICONS = {
  success: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

type ToastTone = keyof typeof ICONS;

export function showToast(message: string, tone: ToastTone = 'success') {
  Toast.show({ type: tone, text1: message, visibilityTime: tone === 'success' ? 3000 : 6000 });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ tone, message }: { tone: ToastTone; message?: string }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View role="alert" style={[styles.card, { borderLeftColor: tones[tone].text }]}>
      <Icon name={ICONS[tone]} size={22} tone={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const config: ToastConfig = Object.fromEntries(
  (['success', 'info', 'warning', 'danger'] as const).map((tone): [string, ToastConfig[string]] => [
    tone,
    ({ text1, isVisible }) => (isVisible ? <ToastCard tone={tone} message={text1} /> : null),
  ]),
);

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={70 + insets.bottom} />;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    width: '92%',
    maxWidth: 480,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderLeftWidth: 5,
    backgroundColor: colors.card,
    boxShadow: `0px 6px 18px ${colors.shadow}`,
  },
  message: { flex: 1 },
}));
