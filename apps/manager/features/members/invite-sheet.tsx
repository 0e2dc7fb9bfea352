import type { OneUseCode } from '@field-team-tracker/core/contract';
import { Platform, Share } from 'react-native';
import { showFailure, useCompany, useServerAddress } from '@/api';
import { Button, Card, MetaLine, Sheet, Text } from '@/components';
import { describeMoment } from '@/features/connection/moment';
import { useTranslation } from '@/i18n';

export function InviteSheet({ invite, onClose }: { invite: OneUseCode; onClose: () => void }) {
  const { t } = useTranslation();
  const company = useCompany();
  const server = useServerAddress() ?? '';
  const time = describeMoment(Date.parse(invite.expiresAt), company.timeZone);
  const message = t('members.invite.shared', { company: company.name, server, code: invite.code });
  return (
    <Sheet
      visible
      title={t('members.invite.title')}
      onClose={onClose}
      footer={
        // Most desktop browsers have no share sheet; there the code is selected and copied.
        Platform.OS === 'web' ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          <Button
            icon="share-outline"
            label={t('members.invite.share')}
            onPress={() => void Share.share({ message }).catch(showFailure)}
          />
        )
      }
    >
      <Text color="textSecondary">{t('members.invite.steps')}</Text>
      <Card tone="brand">
        <Text
          testID="invite-code"
          variant="display"
          tone="brand"
          align="center"
          selectable
          maxFontSizeMultiplier={1.3}
        >
          {invite.code}
        </Text>
      </Card>
      <MetaLine icon="time-outline" text={t('members.invite.expires', { time })} />
    </Sheet>
  );
}
