import { MINUTE } from '@field-team-tracker/core/time';
import { http, reads, useOnlineAction } from '@/api';
import { Button, showToast } from '@/components';
import { t } from '@/i18n';
import { shareFile } from '@/platform/share-file';
import type { SharedFile } from '@/platform/share-file.types';
import { useAttendance, type AttendanceChoices } from './use-attendance';

/** A year of a large company's days takes longer to arrive than any other answer. */
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE;
const CSV = { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' };

async function downloadCsv(filter: AttendanceChoices & { asOf?: string }): Promise<SharedFile> {
  const [, path, params] = reads.attendance(filter).queryKey;
  const { data } = await http.get<ArrayBuffer>(`${path}.csv`, {
    params,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return { ...CSV, name: `attendance-${filter.from}-to-${filter.to}.csv`, bytes: new Uint8Array(data) };
}

const share = (file: SharedFile) =>
  void shareFile(file).catch(() => showToast(t('attendance.export.failed'), 'danger'));

/** Exports every row as of the moment that the screen shows, so open days have the same hours in both. */
export function ExportButton({ filter }: { filter: AttendanceChoices }) {
  const { data: report, isPlaceholderData } = useAttendance(filter);
  const download = useOnlineAction(downloadCsv);
  return (
    <Button
      compact
      icon="share-outline"
      label={t('attendance.export.action')}
      disabled={!report?.items.length || isPlaceholderData}
      loading={download.running}
      onPress={() => download.start({ ...filter, asOf: report?.asOf }, share)}
    />
  );
}
