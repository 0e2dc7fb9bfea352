import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'loading'>;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  secondaryAction,
}: EmptyStateProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={styles.root}>
      <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={48} tone={tone} />
      </View>
      <Text role="heading" aria-level={2} variant="section" align="center" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text color="textMeta" align="center" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="link" />}
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed.title')}
      message={message ?? t('common.loadFailed.message')}
      action={{ label: t('common.retry'), icon: 'refresh-outline', onPress: onRetry }}
    />
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  root: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xl,
  },
  disc: {
    width: 96,
    height: 96,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  words: { width: '100%', maxWidth: 320 },
  action: { marginTop: space.md, minWidth: 200, maxWidth: '100%' },
}));
