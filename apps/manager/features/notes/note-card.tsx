import type { Note } from '@field-team-tracker/core/contract';
import { View } from 'react-native';
import { Avatar, Card, Row, StatusPill, Text } from '@/components';
import { useDateAndTime } from '@/features/company/company-time';
import { useTranslation } from '@/i18n';
import { makeStyles } from '@/theme';
import { ReplyBox } from './reply-box';

export function NoteCard({ note, highlighted }: { note: Note; highlighted: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const writtenAt = useDateAndTime(note.createdAt);
  return (
    <Card testID="note" style={highlighted && styles.highlighted}>
      <Row>
        <Avatar name={note.employeeName} size={36} />
        <View style={styles.author}>
          <Text variant="label" numberOfLines={2}>
            {note.employeeName}
          </Text>
          <Text variant="meta" tabular>
            {writtenAt}
          </Text>
        </View>
        {note.status === 'reviewed' ? (
          <StatusPill label={t('notes.reviewed')} tone="success" />
        ) : (
          note.flagged && <StatusPill label={t('notes.flagged')} tone="warning" icon="flag-outline" />
        )}
      </Row>
      <Text selectable>{note.text}</Text>
      {note.reply ? (
        <View style={styles.reply}>
          <Text variant="meta" weight="semibold" color="brand">
            {t('notes.replyFrom', { name: note.repliedByName ?? t('notes.formerMember') })}
          </Text>
          <Text selectable>{note.reply}</Text>
        </View>
      ) : null}
      {note.flagged && <ReplyBox note={note} />}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  highlighted: { borderColor: colors.brand, boxShadow: `0px 0px 0px 1px ${colors.brand}` },
  author: { flex: 1 },
  reply: { gap: 2, padding: space.md, borderRadius: radius.control, backgroundColor: colors.inset },
}));
