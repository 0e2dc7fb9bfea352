import { alertSettingsSchema } from '@field-team-tracker/core/contract';
import { StyleSheet } from 'react-native';
import { useCompany, useMember } from '@/api';
import { Button, Card, FormTimeField, InfoStrip, Row, SwitchRow } from '@/components';
import { useSettingsForm } from '@/features/more/use-settings-form';
import { t } from '@/i18n';
import { space } from '@/theme';
import { changeAlerts } from './change-alerts';

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const NEVER = { quietStart: '00:00', quietEnd: '00:00' };

const quietHoursSchema = alertSettingsSchema
  .pick({ quietStart: true, quietEnd: true })
  .refine(({ quietStart, quietEnd }) => quietStart !== quietEnd, {
    path: ['quietEnd'],
    error: () => t('alerts.quiet.sameTimes'),
  });

export function QuietHoursCard() {
  const { quietStart, quietEnd } = useMember().alerts;
  const zone = useCompany().timeZone.replaceAll('_', ' ');
  const isOn = quietStart !== quietEnd;
  return (
    <Card title={t('alerts.quiet.title')} description={t('alerts.quiet.explanation')}>
      <SwitchRow
        icon="moon-outline"
        label={t('alerts.quiet.enable')}
        description={t('alerts.quiet.zone', { zone })}
        value={isOn}
        onChange={(on) => changeAlerts(on ? NIGHT : NEVER)}
      />
      {isOn && <QuietTimes saved={{ quietStart, quietEnd }} />}
    </Card>
  );
}

function QuietTimes({ saved }: { saved: typeof NIGHT }) {
  const { form, isDirty, submit, submitting, formError } = useSettingsForm({
    schema: quietHoursSchema,
    saved,
    toEdit: (alerts) => ({ kind: 'changeAccount', body: { alerts } }),
  });
  const field = { control: form.control, style: styles.half };
  return (
    <>
      <Row wrap align="flex-start" gap={space.md}>
        <FormTimeField {...field} name="quietStart" label={t('alerts.quiet.from')} />
        <FormTimeField {...field} name="quietEnd" label={t('alerts.quiet.until')} />
      </Row>
      {formError ? <InfoStrip tone="danger" text={formError} /> : null}
      {isDirty && <Button compact label={t('alerts.quiet.save')} onPress={submit} loading={submitting} />}
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 136 } });
