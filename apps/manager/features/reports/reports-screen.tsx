import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { refreshAreas } from '@/api';
import { ChipRow, Screen, Segmented } from '@/components';
import { AttendanceReport } from '@/features/attendance/attendance-report';
import { EmployeesChip } from '@/features/attendance/employees-chip';
import { ExportButton } from '@/features/attendance/export-button';
import { VisitChips, type VisitChoices } from '@/features/visits/visit-chips';
import { VisitsReport } from '@/features/visits/visits-report';
import { useTranslation } from '@/i18n';
import { rangeLabel } from './period';
import { PeriodChip } from './period-chip';
import { usePeriod } from './use-period';

const REPORTS = ['attendance', 'visits'] as const;

export function ReportsScreen() {
  const { t } = useTranslation();
  const [report, setReport] = useState<(typeof REPORTS)[number]>('attendance');
  const dates = usePeriod();
  const [employeeIds, setEmployeeIds] = useState<string[]>([]);
  const [visitChoices, setVisitChoices] = useState<VisitChoices>({});
  const isAttendance = report === 'attendance';
  const filter = { ...dates.range, employeeIds };

  // A tab stays mounted, and would otherwise come back with the figures that it was left with.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => void refreshAreas(report)), [navigation, report]);

  return (
    <Screen
      root
      variant="plain"
      title={t('common.tabs.reports')}
      subline={rangeLabel(dates.range)}
      onRefresh={() => refreshAreas(report)}
      toolbar={
        <>
          <Segmented
            label={t('attendance.views.label')}
            options={REPORTS.map((value) => ({ value, label: t(`attendance.views.${value}`) }))}
            value={report}
            onChange={setReport}
          />
          <ChipRow>
            <PeriodChip {...dates} />
            {isAttendance ? (
              <EmployeesChip value={employeeIds} onChange={setEmployeeIds} />
            ) : (
              <VisitChips value={visitChoices} onChange={setVisitChoices} />
            )}
          </ChipRow>
        </>
      }
      footer={isAttendance && <ExportButton filter={filter} />}
    >
      {isAttendance ? (
        <AttendanceReport filter={filter} onChoosePerson={(id) => setEmployeeIds([id])} />
      ) : (
        <VisitsReport range={dates.range} choices={visitChoices} />
      )}
    </Screen>
  );
}
