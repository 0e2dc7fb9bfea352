import { StyleSheet, View } from 'react-native';
import { discardEdit, retryEdit, showFailure, type QueuedEdit } from '@/api';
import { toServerTime } from '@/api/clock';
import { Button, Card, confirm, InfoStrip, Row, StatusPill, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';
import { fieldsOf, subjectOf, type Surroundings } from './describe-edit';
import { describeMoment } from './moment';

export function EditCard({ queued, around }: { queued: QueuedEdit; around: Surroundings }) {
  const { t } = useTranslation();
  const { edit, refusal, queuedAt } = queued;
  const subject = subjectOf(edit);
  const time = describeMoment(toServerTime(queuedAt), around.timeZone);

  async function discard() {
    const agreed = await confirm({
      title: t('connection.waiting.discardTitle'),
      message: t('connection.waiting.discardMessage'),
      confirmLabel: t('connection.waiting.discardConfirm'),
      destructive: true,
    });
    if (agreed) await discardEdit(queued).catch(showFailure);
  }

  return (
    <Card edge={refusal ? 'danger' : undefined}>
      <Row align="flex-start">
        <View style={styles.fill}>
          <Text variant="title">{subject}</Text>
          <Text variant="meta">
            {t('connection.waiting.madeAt', { kind: t(`connection.kinds.${edit.kind}`), time })}
          </Text>
        </View>
        <StatusPill
          label={t(refusal ? 'connection.waiting.refused' : 'connection.waiting.pending')}
          tone={refusal ? 'danger' : 'info'}
        />
      </Row>
      <View style={styles.fields}>
        {fieldsOf(edit, around).map(({ label, value }) => (
          <Row key={label} align="flex-start">
            <Text color="textMeta" style={styles.fill}>
              {label}
            </Text>
            <Text selectable style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </View>
      {refusal && (
        <InfoStrip
          tone="danger"
          text={[...new Set([refusal.message, ...Object.values(refusal.fields)])].join(' ')}
        />
      )}
      <Row justify="flex-end" wrap>
        {refusal && (
          <Button
            compact
            variant="outline"
            label={t('common.retry')}
            onPress={() => retryEdit(queued).catch(showFailure)}
          />
        )}
        <Button
          compact
          variant="dangerSoft"
          label={t('connection.waiting.discard')}
          accessibilityLabel={t('connection.waiting.discardNamed', { subject })}
          onPress={discard}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, fields: { gap: space.xs }, value: { flex: 2 } });
