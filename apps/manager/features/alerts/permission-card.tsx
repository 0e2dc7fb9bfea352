import { useEffect, useState } from 'react';
import { AppState, Linking, Platform, StyleSheet } from 'react-native';
import { showFailure } from '@/api';
import { Button, Card, Icon, Row, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { notifications, pushChannel, type Permission } from '@/platform/push';

const IN_BROWSER = Platform.OS === 'web';

/** Asks for the permission, and follows it through a visit to the system's settings. */
function usePermission() {
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => {
    const read = () => void notifications.readPermission().then(setPermission);
    // A browser may hold a prompt back until a button is pressed, and not answer meanwhile.
    if (IN_BROWSER) read();
    void pushChannel.requestPermission().then(setPermission);
    const appState = AppState.addEventListener('change', (state) => state === 'active' && read());
    // Its site settings open without hiding the page.
    if (IN_BROWSER) window.addEventListener('focus', read);
    return () => {
      appState.remove();
      if (IN_BROWSER) window.removeEventListener('focus', read);
    };
  }, []);
  return { permission, ask: () => void pushChannel.requestPermission().then(setPermission) };
}

/** The only place that asks to show notifications. It draws nothing once they are allowed. */
export function PermissionCard() {
  const { t } = useTranslation();
  const { permission, ask } = usePermission();
  if (!permission || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <Card tone="warning">
      <Row>
        <Icon name="notifications-off-outline" tone="warning" />
        <Text variant="title" tone="warning" style={styles.title}>
          {t(`alerts.permission.${permission}`)}
        </Text>
      </Row>
      <Text>{t(isDenied && IN_BROWSER ? 'alerts.permission.inBrowser' : 'alerts.permission.inAppOnly')}</Text>
      {permission === 'unasked' && <Button compact label={t('alerts.permission.allow')} onPress={ask} />}
      {isDenied && !IN_BROWSER && (
        <Button
          compact
          label={t('alerts.permission.openSettings')}
          onPress={() => void Linking.openSettings().catch(showFailure)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
