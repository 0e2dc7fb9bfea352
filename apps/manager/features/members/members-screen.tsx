import type { OneUseCode } from '@field-team-tracker/core/contract';
import { StyleSheet } from 'react-native';
import { http, reads, refreshAreas, useMember, useOnlineAction, usePagedRead } from '@/api';
import { Button, List, QueryView, Screen, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';
import { InviteSheet } from './invite-sheet';
import { MemberCard } from './member-card';

export function MembersScreen() {
  const { t } = useTranslation();
  const isOwner = useMember().role === 'owner';
  const members = usePagedRead(reads.members());
  const invite = useOnlineAction(async () => (await http.post<OneUseCode>('/members/invites', {})).data);
  const closeInvite = () => {
    invite.reset();
    void refreshAreas('members');
  };
  return (
    <Screen
      variant="plain"
      title={t('members.title')}
      onRefresh={() => refreshAreas('members', 'account')}
      footer={
        isOwner && (
          <Button
            icon="person-add-outline"
            label={t('members.invite.action')}
            loading={invite.running}
            onPress={() => invite.start()}
          />
        )
      }
    >
      <QueryView query={members} padded>
        {({ items }) => (
          <List
            data={items}
            paging={members}
            keyExtractor={({ uid }) => uid}
            renderItem={({ item }) => <MemberCard key={item.uid} colleague={item} />}
            ListHeaderComponent={
              <Text color="textSecondary" style={styles.explanation}>
                {t(isOwner ? 'members.forOwner' : 'members.forManager')}
              </Text>
            }
          />
        )}
      </QueryView>
      {invite.result && <InviteSheet invite={invite.result} onClose={closeInvite} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ explanation: { paddingTop: space.sm, paddingBottom: space.md } });
