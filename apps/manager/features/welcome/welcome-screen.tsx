import Constants from 'expo-constants';
import { router } from 'expo-router';
import { View } from 'react-native';
import { canChooseServer, useServerAddress, useSessionStatus } from '@/api';
import { Button, Icon, InfoStrip, Row, Screen, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';
import { makeStyles } from '@/theme';
import { Logo } from './logo';

const POINTS = [
  { key: 'live', icon: 'people-outline' },
  { key: 'route', icon: 'map-outline' },
  { key: 'visits', icon: 'shield-checkmark-outline' },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const expired = useSessionStatus() === 'expired';
  return (
    <Screen root header="none" logo={<Logo />} title={t('common.appName')} subline={t('welcome.tagline')}>
      {expired && <InfoStrip tone="warning" icon="time-outline" text={t('welcome.expired')} />}
      <View style={styles.points}>
        {POINTS.map(({ key, icon }) => (
          <Row key={key} gap={14}>
            <View style={styles.well}>
              <Icon name={icon} size={24} tone="brand" />
            </View>
            <View style={styles.words}>
              <Text variant="title">{t(`welcome.points.${key}.title`)}</Text>
              <Text color="textMeta">{t(`welcome.points.${key}.text`)}</Text>
            </View>
          </Row>
        ))}
      </View>
      <WaysIn />
      <Text variant="meta" align="center">
        {t('welcome.promise')}
        {'\n'}
        {t('welcome.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}

function WaysIn() {
  const { t } = useTranslation();
  const address = useServerAddress();
  const chooseServer = () => router.push(routes.serverAddress());
  if (!address)
    return <Button label={t('welcome.server.choose')} icon="server-outline" onPress={chooseServer} />;
  return (
    <>
      <Button label={t('welcome.signIn.title')} onPress={() => router.push(routes.signIn())} />
      <Button
        label={t('welcome.create.title')}
        variant="outline"
        onPress={() => router.push(routes.createCompany())}
      />
      <View>
        <Button label={t('welcome.join.link')} variant="link" onPress={() => router.push(routes.join())} />
        {canChooseServer && (
          <Button
            label={t('welcome.server.current', { host: address.replace('https://', '') })}
            variant="link"
            icon="server-outline"
            onPress={chooseServer}
          />
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ radius, space, tones }) => ({
  points: { flexGrow: 1, justifyContent: 'center', gap: space.section, paddingBottom: space.section },
  well: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: tones.brand.tint,
  },
  words: { flex: 1 },
}));
