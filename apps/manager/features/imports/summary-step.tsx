import { withCommas, type ImportKind, type ImportResult } from '@field-team-tracker/core/contract';
import { Button, EmptyState, InfoStrip, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { useGoBack } from '@/navigation/use-go-back';
import { RemarkList } from './remark-list';

export function SummaryStep({ kind, summary }: { kind: ImportKind; summary: ImportResult }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { imported, invalid } = summary;
  return (
    <Screen
      variant="plain"
      title={t(`imports.title.${kind}`)}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <RemarkList result={summary} skippedTitle={t('imports.summary.skipped')}>
        <EmptyState
          icon={imported > 0 ? 'checkmark-circle-outline' : 'alert-circle-outline'}
          tone={imported > 0 ? 'success' : 'warning'}
          title={t('imports.summary.title', { imported: withCommas(imported), skipped: withCommas(invalid) })}
          message={imported > 0 ? t(`imports.summary.next.${kind}`) : undefined}
        />
        {invalid > 0 && <InfoStrip text={t('imports.summary.mend')} />}
      </RemarkList>
    </Screen>
  );
}
