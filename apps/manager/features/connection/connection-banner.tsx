import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useCompany, useIsOnline, useWaitingEdits } from '@/api';
import { toServerTime } from '@/api/clock';
import { useScreenUpdatedAt } from '@/api/screen-age';
import { Icon, InfoStrip, Touchable } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { size, space } from '@/theme';
import { describeMoment } from './moment';

/** Under every signed-in screen's header. It takes no room while all is well. */
export function ConnectionBanner({ linksToEdits = true }: { linksToEdits?: boolean }) {
  const { t } = useTranslation();
  const online = useIsOnline();
  const allEdits = useWaitingEdits();
  const edits = linksToEdits ? allEdits : [];
  const refused = edits.filter(({ refusal }) => refusal).length;
  const waiting = edits.length - refused;
  if (online && edits.length === 0) return null;

  const tone = refused > 0 ? 'danger' : 'info';
  const summary = [
    refused > 0 && t('connection.banner.refused', { count: refused }),
    waiting > 0 && t('connection.banner.waiting', { count: waiting }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View aria-live="polite" style={styles.banner}>
      {!online && <OfflineStrip />}
      {summary ? (
        <Touchable
          aria-label={summary}
          onPress={() => router.push(routes.waitingEdits())}
          style={styles.link}
        >
          <InfoStrip
            tone={tone}
            icon={refused > 0 ? 'alert-circle-outline' : 'cloud-upload-outline'}
            text={summary}
            trailing={<Icon name="chevron-forward-outline" size={18} tone={tone} />}
          />
        </Touchable>
      ) : null}
    </View>
  );
}

function OfflineStrip() {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const updatedAt = useScreenUpdatedAt();
  const text = updatedAt
    ? t('connection.banner.lastUpdated', { time: describeMoment(toServerTime(updatedAt), timeZone) })
    : t('connection.banner.offline');
  return <InfoStrip tone="warning" icon="cloud-offline-outline" text={text} />;
}

const styles = StyleSheet.create({
  banner: { gap: space.xs, paddingHorizontal: space.gutter, paddingTop: space.sm },
  link: { minHeight: size.touch, justifyContent: 'center' },
});
