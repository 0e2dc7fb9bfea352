import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompany, useToday } from '@/api';
import { EmptyState, List } from '@/components';
import { ReportView } from '@/features/reports/report-view';
import { ZoneNote } from '@/features/reports/zone-note';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';
import { AttendanceTotals, type Grouping } from './attendance-totals';
import { TableLineView } from './table-line';
import { isHeading, linesByDay, linesByPerson } from './table-lines';
import { useAttendance, type AttendanceChoices } from './use-attendance';

interface AttendanceReportProps {
  filter: AttendanceChoices;
  onChoosePerson: (employeeId: string) => void;
}

export function AttendanceReport({ filter, onChoosePerson }: AttendanceReportProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { timeZone } = useCompany();
  const query = useAttendance(filter);
  const [grouping, setGrouping] = useState<Grouping>('byDay');
  function showDaysOf(employeeId: string) {
    setGrouping('byDay');
    onChoosePerson(employeeId);
  }
  const empty = (
    <EmptyState
      icon="calendar-outline"
      title={t('attendance.empty.title')}
      message={t(filter.employeeIds.length > 0 ? 'attendance.empty.chosen' : 'attendance.empty.everyone')}
    />
  );
  return (
    <ReportView query={query}>
      {(report) => {
        const { totals } = report;
        const [firstDay] = report.items;
        if (!totals || !firstDay) return <List data={[]} renderItem={null} empty={empty} />;
        const lines = grouping === 'byDay' ? linesByDay(report, today) : linesByPerson(totals.byEmployee);
        return (
          <List
            key={JSON.stringify(filter)}
            joined
            testID="attendance-table"
            data={lines}
            paging={grouping === 'byDay' ? query : undefined}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            stickyHeaderIndices={lines.flatMap((line, index) => (isHeading(line) ? index : []))}
            ListHeaderComponent={
              <>
                <AttendanceTotals totals={totals} grouping={grouping} onGroup={setGrouping} />
                {grouping === 'byDay' && <ZoneNote at={firstDay.startAt} timeZone={timeZone} />}
              </>
            }
            renderItem={({ item, index, target }) => (
              <View style={target === 'StickyHeader' && styles.stuck}>
                <TableLineView
                  line={item}
                  first={index === 0 && target !== 'StickyHeader'}
                  last={index === lines.length - 1}
                  today={today}
                  companyZone={timeZone}
                  onChoosePerson={showDaysOf}
                />
              </View>
            )}
          />
        );
      }}
    </ReportView>
  );
}

// A heading that sticks is drawn outside the list's padding.
const styles = StyleSheet.create({ stuck: { paddingHorizontal: space.gutter } });
