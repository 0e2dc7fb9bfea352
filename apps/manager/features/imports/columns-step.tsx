import { IMPORT_FIELDS, type ImportField, type ImportKind } from '@field-team-tracker/core/contract';
import { useMemo } from 'react';
import { Button, InfoStrip, Screen, SelectField, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { StepFooter } from './step-footer';
import { isRequired, type Draft, type ImportFlow } from './use-import';

const EXAMPLE_LENGTH = 60;

interface ColumnsStepProps {
  kind: ImportKind;
  flow: ImportFlow;
  draft: Draft;
  onNext: () => void;
}

export function ColumnsStep({ kind, flow, draft: { upload, preview }, onNext }: ColumnsStepProps) {
  const { t } = useTranslation();
  const options = useMemo(
    () => preview.columns.map((column) => ({ value: column, label: column })),
    [preview],
  );

  function exampleOf(field: ImportField) {
    const value = preview.mapping[field] && preview.preview.find((row) => row[field])?.[field];
    return value ? t('imports.columns.example', { value: value.slice(0, EXAMPLE_LENGTH) }) : undefined;
  }

  return (
    <Screen
      title={t(`imports.title.${kind}`)}
      subline={t('imports.steps.columns')}
      footer={
        <StepFooter flow={flow}>
          <Button
            label={t('imports.columns.next')}
            loading={flow.busy}
            disabled={preview.unmapped.length > 0}
            onPress={onNext}
          />
        </StepFooter>
      }
    >
      <InfoStrip
        icon="document-text-outline"
        text={upload.name}
        trailing={
          <Button
            variant="link"
            label={t('imports.file.change')}
            disabled={flow.busy || !flow.online}
            onPress={flow.pick}
          />
        }
      />
      <Text color="textSecondary">{t('imports.columns.explanation')}</Text>
      {IMPORT_FIELDS[kind].map((field) => {
        const required = isRequired(kind, field);
        return (
          <SelectField
            key={field}
            label={t(`imports.fields.${field}`)}
            required={required}
            options={options}
            value={preview.mapping[field] ?? null}
            noneLabel={required ? undefined : t('imports.columns.leaveOut')}
            onChange={(column) => flow.change({ chosen: { ...upload.chosen, [field]: column ?? '' } })}
            disabled={flow.busy || !flow.online}
            error={preview.unmapped.includes(field) ? t('imports.columns.needed') : undefined}
            hint={exampleOf(field)}
          />
        );
      })}
    </Screen>
  );
}
