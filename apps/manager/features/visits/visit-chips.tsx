import type { VisitQuery } from '@field-team-tracker/core/contract';
import { SelectChip } from '@/components';
import { usePeopleOptions } from '@/features/reports/use-people-options';
import { useTranslation } from '@/i18n';

export type VisitChoices = Pick<VisitQuery, 'employeeId' | 'verified'>;

const VERIFICATIONS = { any: undefined, verified: true, unverified: false } as const;

interface VisitChipsProps {
  value: VisitChoices;
  onChange: (value: VisitChoices) => void;
}

export function VisitChips({ value, onChange }: VisitChipsProps) {
  const { t } = useTranslation();
  const people = usePeopleOptions();
  const { employeeId, verified } = value;
  const verification = verified === undefined ? 'any' : verified ? 'verified' : 'unverified';
  return (
    <>
      <SelectChip
        label={people.labelOf(employeeId ? [employeeId] : [])}
        title={t('attendance.columns.person')}
        options={people.options}
        noneLabel={t('attendance.people.everyone')}
        value={employeeId}
        onChange={(id) => onChange({ verified, employeeId: id })}
      />
      <SelectChip
        selected={verified !== undefined}
        title={t('visits.list.verification')}
        options={[
          { value: 'any', label: t('visits.list.any') },
          { value: 'verified', label: t('visits.list.verified'), detail: t('visits.list.verifiedDetail') },
          {
            value: 'unverified',
            label: t('visits.list.unverified'),
            detail: t('visits.list.unverifiedDetail'),
          },
        ]}
        value={verification}
        onChange={(chosen) => onChange({ employeeId, verified: VERIFICATIONS[chosen ?? 'any'] })}
      />
    </>
  );
}
