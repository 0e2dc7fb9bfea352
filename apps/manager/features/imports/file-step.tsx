import { IMPORT_FIELDS, LIMITS, withCommas, type ImportKind } from '@field-team-tracker/core/contract';
import { View } from 'react-native';
import { Button, Card, Screen, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { makeStyles } from '@/theme';
import { StepFooter } from './step-footer';
import { isRequired, MAX_MEGABYTES, type ImportFlow } from './use-import';

export function FileStep({ kind, flow }: { kind: ImportKind; flow: ImportFlow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const limits = { rows: withCommas(LIMITS.csvRows), megabytes: MAX_MEGABYTES };
  return (
    <Screen
      title={t(`imports.title.${kind}`)}
      subline={t('imports.steps.file')}
      footer={
        <StepFooter flow={flow}>
          <Button
            icon="cloud-upload-outline"
            label={t('imports.file.choose')}
            loading={flow.busy}
            disabled={!flow.online}
            onPress={flow.pick}
          />
        </StepFooter>
      }
    >
      <Card title={t('imports.file.title')} description={t('imports.file.message', limits)} />
      <Card title={t('imports.file.columns')} description={t('imports.file.anyOrder')}>
        {IMPORT_FIELDS[kind].map((field) => (
          <View key={field} accessible style={styles.column}>
            <Text variant="label" style={styles.header}>
              {field}
              {isRequired(kind, field) && (
                <Text variant="label" tone="danger">
                  {' *'}
                </Text>
              )}
            </Text>
            <Text color="textSecondary" style={styles.holds}>
              {t(`imports.file.holds.${field}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  column: {
    flexDirection: 'row',
    columnGap: space.sm,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  header: { minWidth: 104 },
  holds: { flex: 1 },
}));
