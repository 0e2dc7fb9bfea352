import { companySettingsSchema, withCommas } from '@field-team-tracker/core/contract';
import { useWatch } from 'react-hook-form';
import { useCompany } from '@/api';
import { Button, Card, FormTextField, InfoStrip, Screen } from '@/components';
import { useSettingsForm } from '@/features/more/use-settings-form';
import { t } from '@/i18n';
import { readWholeNumber, settingsAsTyped, settingsFormSchema } from './settings-form';
import { TimeZoneField } from './time-zone-field';

/** How often the companion app reports while its phone is at rest. */
const HEARTBEAT_MINUTES = 5;

function numberField(name: 'graceMinutes' | 'offlineMinutes' | 'visitRadiusM' | 'minVisitMinutes') {
  const { minValue, maxValue } = companySettingsSchema.shape[name];
  return {
    name,
    label: t(`company.settings.${name}.label`),
    hint: t('company.settings.hint', {
      explanation: t(`company.settings.${name}.explanation`),
      min: Number(minValue),
      max: withCommas(Number(maxValue)),
    }),
    suffix: t(name === 'visitRadiusM' ? 'company.settings.metres' : 'company.settings.minutes'),
    inputMode: 'numeric',
  } as const;
}

export function CompanySettingsScreen() {
  const { form, submit, submitting, formError } = useSettingsForm({
    schema: settingsFormSchema,
    saved: settingsAsTyped(useCompany()),
    toEdit: (body) => ({ kind: 'changeCompany', body }),
    closeWhenSaved: true,
  });
  const { control } = form;
  // A report can be a little late, so a value just over the heartbeat is still too tight.
  const offlineIsLow = readWholeNumber(useWatch({ control, name: 'offlineMinutes' })) < 2 * HEARTBEAT_MINUTES;
  return (
    <Screen
      variant="form"
      title={t('company.settings.title')}
      footer={
        <>
          {formError ? <InfoStrip tone="danger" text={formError} /> : null}
          <Button label={t('common.save')} onPress={submit} loading={submitting} />
        </>
      }
    >
      <Card title={t('company.settings.details')}>
        <FormTextField
          control={control}
          name="name"
          label={t('company.settings.name')}
          required
          autoCapitalize="words"
        />
        <TimeZoneField control={control} name="timeZone" hint={t('company.settings.timeZoneHint')} />
      </Card>
      <Card title={t('company.settings.attention')}>
        <FormTextField control={control} {...numberField('graceMinutes')} />
        <FormTextField control={control} {...numberField('offlineMinutes')} />
        {offlineIsLow && (
          <InfoStrip
            tone="warning"
            icon="warning-outline"
            text={t('company.settings.lowOffline', { minutes: HEARTBEAT_MINUTES })}
          />
        )}
      </Card>
      <Card title={t('company.settings.visits')} description={t('company.settings.visitsExplanation')}>
        <FormTextField control={control} {...numberField('visitRadiusM')} />
        <FormTextField control={control} {...numberField('minVisitMinutes')} />
      </Card>
    </Screen>
  );
}
