import { boundedText, LIMITS, type Note } from '@field-team-tracker/core/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { saveEdit, showSaved, useSubmit } from '@/api';
import { Button, FormTextField, InfoStrip, Row, useDiscardGuard } from '@/components';
import { useTranslation } from '@/i18n';

const replySchema = z.object({ reply: boundedText(LIMITS.noteLength) });

export function ReplyBox({ note }: { note: Note }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(replySchema), defaultValues: { reply: '' } });
  const hasText = useWatch({ control: form.control, name: 'reply' }).trim() !== '';
  const reviewing = useRef(false);
  useDiscardGuard(hasText);
  const { submit, submitting, formError } = useSubmit(form, async ({ reply }) => {
    const status = reviewing.current ? 'reviewed' : undefined;
    const body = { reply: reply || undefined, status } as const;
    const saved = await saveEdit({ kind: 'changeNote', id: note.id, subject: note.customerName, body });
    showSaved(saved, t(status ? 'notes.marked' : 'notes.sent'));
    form.reset();
  });
  const send = (andReview: boolean) => {
    reviewing.current = andReview;
    void submit();
  };

  // Typed text stays if the save is refused, or if a colleague reviews the note meanwhile.
  if (note.status === 'reviewed' && !hasText && !formError) return null;
  return (
    <>
      <FormTextField
        control={form.control}
        name="reply"
        label={t(note.reply && !submitting ? 'notes.replaceReply' : 'notes.reply')}
        placeholder={t('notes.replyPlaceholder', { name: note.employeeName })}
        limit={LIMITS.noteLength}
        multiline
      />
      {formError ? <InfoStrip tone="danger" text={formError} /> : null}
      <Row wrap>
        <Button
          compact
          variant="outline"
          label={t('notes.send')}
          disabled={!hasText || submitting}
          onPress={() => send(false)}
          style={styles.button}
        />
        <Button
          compact
          label={t('notes.markReviewed')}
          loading={submitting}
          onPress={() => send(true)}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
