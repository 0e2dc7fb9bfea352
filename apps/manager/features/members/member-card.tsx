import type { Colleague } from '@field-team-tracker/core/contract';
import { StyleSheet, View } from 'react-native';
import { http, useMember, useOnlineAction } from '@/api';
import { Avatar, Button, Card, confirm, Row, showToast, StatusPill, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';

const CHANGES = {
  promote: (path: string) => http.patch(path, { role: 'owner' }),
  demote: (path: string) => http.patch(path, { role: 'manager' }),
  remove: (path: string) => http.delete(path),
};

export function MemberCard({ colleague }: { colleague: Colleague }) {
  const { t } = useTranslation();
  const me = useMember();
  const isMe = colleague.uid === me.uid;
  const { name, email, role } = isMe ? me : colleague;
  return (
    <Card>
      <Row gap={space.md} align="flex-start">
        <Avatar name={name} />
        <View style={styles.words}>
          <Row wrap gap={space.xs} justify="space-between">
            <Text variant="title" style={styles.name}>
              {name}
            </Text>
            <StatusPill label={t(`members.roles.${role}`)} tone={role === 'owner' ? 'brand' : 'neutral'} />
          </Row>
          <Text variant="meta">{isMe ? t('members.you', { email }) : email}</Text>
        </View>
      </Row>
      {me.role === 'owner' && !isMe && (
        <Row wrap>
          <ChangeButton colleague={colleague} change={role === 'owner' ? 'demote' : 'promote'} />
          <ChangeButton colleague={colleague} change="remove" />
        </Row>
      )}
    </Card>
  );
}

function ChangeButton({ colleague, change }: { colleague: Colleague; change: keyof typeof CHANGES }) {
  const { t } = useTranslation();
  const { uid, name } = colleague;
  const action = t(`members.${change}.action`);
  const call = useOnlineAction(() => CHANGES[change](`/members/${uid}`), {
    refreshes: ['members', 'notes', 'day'],
  });

  async function askThenChange() {
    const confirmed = await confirm({
      title: t(`members.${change}.title`, { name }),
      message: t(`members.${change}.message`),
      confirmLabel: t(`members.${change}.confirm`),
      destructive: change === 'remove',
    });
    if (confirmed) call.start(undefined, () => showToast(t(`members.${change}.done`, { name })));
  }

  return (
    <Button
      compact
      label={action}
      accessibilityLabel={t('members.actionOn', { action, name })}
      variant={change === 'remove' ? 'dangerSoft' : 'outline'}
      loading={call.running}
      onPress={askThenChange}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  name: { maxWidth: '100%' },
  action: { flexGrow: 1 },
});
