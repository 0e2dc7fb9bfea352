import { ActivityIndicator, View } from 'react-native';
import { t } from '@/i18n';
import { openDialer } from '@/platform/dialer';
import { makeStyles, useTheme } from '@/theme';
import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { showToast } from './toast';
import { Touchable } from './touchable';

const INK = {
  plain: 'textMeta',
  tinted: 'brand',
  /** A card-coloured circle, for the header, the identity card and maps. */
  raised: 'brand',
  square: 'onPrimary',
  onHeader: 'onHeader',
} as const;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof INK;
  badge?: number;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'plain', badge = 0, loading = false, disabled = false } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={badge > 0 ? t('common.withCount', { label, total: badge }) : label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.face, styles[variant]]}>
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[INK[variant]]} />
        ) : (
          <Icon name={icon} size={variant === 'onHeader' ? 26 : 20} color={INK[variant]} />
        )}
      </View>
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}

interface CallButtonProps {
  name: string;
  phone: string | null | undefined;
  variant?: 'tinted' | 'raised' | 'square';
}

/** Draws nothing for someone without a number. */
export function CallButton({ name, phone, variant = 'tinted' }: CallButtonProps) {
  if (!phone) return null;
  const call = async () => {
    if (!(await openDialer(phone))) showToast(t('common.callFailed', { phone }), 'warning');
  };
  return (
    <IconButton icon="call-outline" label={t('common.call', { name })} variant={variant} onPress={call} />
  );
}

const useStyles = makeStyles(({ colors, tones, radius, size, cardShadow }) => ({
  target: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  face: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  plain: {},
  onHeader: {},
  tinted: { backgroundColor: tones.brand.tint },
  raised: { backgroundColor: colors.headerButton, boxShadow: cardShadow },
  square: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
  disabled: { opacity: 0.35 },
  badge: { position: 'absolute', top: -3, right: -3 },
}));
