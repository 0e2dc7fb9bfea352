import { withCommas, type ImportKind } from '@field-team-tracker/core/contract';
import { StyleSheet } from 'react-native';
import { Button, InfoStrip, Row, Screen, SelectField, StatBox, StatRow } from '@/components';
import { useTranslation } from '@/i18n';
// The regions that have phone numbers, with their names from the Unicode CLDR. Hermes cannot name them itself.
import COUNTRIES from './countries.json';
import { FirstRows } from './first-rows';
import { RemarkList } from './remark-list';
import { StepFooter } from './step-footer';
import type { Draft, ImportFlow } from './use-import';

const COUNTRY_OPTIONS = Object.entries(COUNTRIES).map(([value, label]) => ({ value, label, detail: value }));

interface PreviewStepProps {
  kind: ImportKind;
  flow: ImportFlow;
  draft: Draft;
  onBack: () => void;
}

export function PreviewStep({ kind, flow, draft: { upload, preview }, onBack }: PreviewStepProps) {
  const { t } = useTranslation();
  const { valid, invalid, warnings, mapping } = preview;
  return (
    <Screen
      variant="plain"
      title={t(`imports.title.${kind}`)}
      subline={t('imports.steps.preview')}
      footer={
        <StepFooter flow={flow}>
          <Row align="stretch">
            <Button
              variant="link"
              label={t('imports.file.columns')}
              icon="chevron-back-outline"
              disabled={flow.busy}
              onPress={onBack}
            />
            <Button
              label={t(`imports.preview.${kind}`, { count: valid, total: withCommas(valid) })}
              loading={flow.busy}
              disabled={valid === 0 || !flow.online}
              onPress={flow.confirm}
              style={styles.confirm}
            />
          </Row>
        </StepFooter>
      }
    >
      <RemarkList result={preview} skippedTitle={t('imports.preview.willSkip')}>
        <StatRow>
          <StatBox large label={t('imports.preview.valid')} value={withCommas(valid)} tone="success" />
          <StatBox
            large
            label={t('imports.preview.invalid')}
            value={withCommas(invalid)}
            tone={invalid > 0 ? 'danger' : 'neutral'}
          />
          <StatBox
            large
            label={t('imports.warnings')}
            value={withCommas(warnings.length)}
            tone={warnings.length > 0 ? 'warning' : 'neutral'}
          />
        </StatRow>
        {mapping.phone ? (
          <SelectField
            label={t('imports.preview.country')}
            hint={t('imports.preview.countryHint')}
            options={COUNTRY_OPTIONS}
            value={upload.country}
            onChange={(country) => flow.change({ country })}
            disabled={flow.busy || !flow.online}
          />
        ) : null}
        {valid > 0 && kind === 'customers' && !mapping.lat && (
          <InfoStrip text={t('imports.preview.noPins')} />
        )}
        {valid > 0 ? (
          <FirstRows rows={preview.preview} />
        ) : (
          <InfoStrip tone="danger" text={t('imports.preview.nothingValid')} />
        )}
      </RemarkList>
    </Screen>
  );
}

const styles = StyleSheet.create({ confirm: { flex: 1, paddingHorizontal: 8 } });
