import Constants from 'expo-constants';
import { router, useFocusEffect, type Href } from 'expo-router';
import { refreshAreas, showFailure, signOut, useCompany, useMember } from '@/api';
import { MenuGroup, MenuRow, Screen, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { routes } from '@/navigation/routes';

const open = (route: () => Href) => () => router.push(route());

// The settings behind these rows may have been changed by a colleague.
const refreshSession = () => void refreshAreas('account');

export function MoreScreen() {
  const { t } = useTranslation();
  const { name, role, theme } = useMember();
  const company = useCompany();
  useFocusEffect(refreshSession);
  const detail = t('more.roleAt', { role: t(`members.roles.${role}`), company: company.name });
  return (
    <Screen root title={t('common.tabs.more')} person={{ name, detail }}>
      <MenuGroup title={t('more.groups.company')}>
        <MenuRow icon="people-outline" label={t('more.employees')} onPress={open(routes.employees)} />
        <MenuRow icon="briefcase-outline" label={t('members.title')} onPress={open(routes.members)} />
        <MenuRow
          icon="business-outline"
          label={t('company.settings.title')}
          onPress={open(routes.companySettings)}
        />
        <MenuRow icon="calendar-outline" label={t('company.days.title')} onPress={open(routes.workingDays)} />
      </MenuGroup>
      <MenuGroup title={t('more.groups.you')}>
        <MenuRow icon="notifications-outline" label={t('alerts.title')} onPress={open(routes.alerts)} />
        <MenuRow
          icon="contrast-outline"
          label={t('more.theme.title')}
          value={t(`more.theme.choices.${theme}`)}
          onPress={open(routes.theme)}
        />
        <MenuRow icon="person-outline" label={t('account.title')} onPress={open(routes.profile)} />
        <MenuRow icon="shield-checkmark-outline" label={t('privacy.title')} onPress={open(routes.privacy)} />
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon="log-out-outline"
          label={t('more.signOut')}
          tone="danger"
          onPress={() => void signOut().catch(showFailure)}
        />
      </MenuGroup>
      <Text variant="meta" align="center">
        {t('welcome.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
