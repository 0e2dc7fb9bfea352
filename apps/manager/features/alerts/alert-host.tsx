import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Card, Icon, IconButton, Row, Text, Touchable } from '@/components';
import { useTranslation } from '@/i18n';
import { makeStyles, space, useTheme } from '@/theme';
import { openAlert, useAlerts } from './use-alerts';

// It stays, so it keeps clear of Back, the main button and the tabs.
const BELOW_HEADER = 78;

const LOOKS = {
  offline: { icon: 'cloud-offline-outline', tone: 'danger' },
  not_started: { icon: 'alarm-outline', tone: 'warning' },
  follow_up: { icon: 'calendar-outline', tone: 'info' },
  flagged_note: { icon: 'flag-outline', tone: 'info' },
} as const;

/** Receives alerts. One that the system will not show is a toast that stays, since it never comes again. */
export function AlertHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { unshown, dismissFirst, dismissAll } = useAlerts();
  const [alert, ...rest] = unshown;
  if (!alert) return null;
  const { icon, tone } = LOOKS[alert.kind];
  return (
    <View testID="alert-toast" style={[styles.toast, { top: BELOW_HEADER + insets.top }]}>
      <Card flush edge={tone} style={{ borderColor: tones[tone].text }}>
        <Row gap={0} align="flex-start">
          <Touchable
            style={styles.message}
            onPress={() => {
              dismissFirst();
              openAlert(alert);
            }}
          >
            <Icon name={icon} size={22} tone={tone} />
            <View role="status" style={styles.words}>
              <Text variant="label" numberOfLines={3}>
                {alert.title}
              </Text>
              <Text variant="meta" numberOfLines={2}>
                {alert.body}
              </Text>
            </View>
          </Touchable>
          <IconButton icon="close-outline" label={t('alerts.toast.dismiss')} onPress={dismissFirst} />
        </Row>
        {rest.length > 0 && (
          <Row justify="space-between" style={styles.more}>
            <Text color="textMeta">{t('alerts.toast.more', { total: rest.length })}</Text>
            <Button variant="link" label={t('alerts.toast.dismissAll')} onPress={dismissAll} />
          </Row>
        )}
      </Card>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 480,
    borderRadius: radius.card,
    boxShadow: `0px 8px 24px -6px ${colors.scrim}`,
  },
  message: { flex: 1, flexDirection: 'row', gap: 10, padding: space.md, paddingRight: 0 },
  words: { flex: 1 },
  more: { paddingHorizontal: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
