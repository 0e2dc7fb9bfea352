import { LIMITS } from '@field-team-tracker/core/contract';
import { useState } from 'react';
import { FilterChip, Sheet } from '@/components';
import { OptionList, type Option } from '@/components/option-list';
import { useTranslation } from '@/i18n';
import { CustomRange } from './custom-range';
import { PRESETS, rangeLabel, type Period, type Preset } from './period';
import type { PeriodChoice } from './use-period';

export function PeriodChip({ period, choose, today, range, datesOf }: PeriodChoice) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'presets' | 'custom' | null>(null);
  const chosen = typeof period === 'string' ? period : 'custom';
  const options: Option<Preset | 'custom'>[] = [
    ...PRESETS.map((value) => ({
      value,
      label: t(`attendance.period.${value}`),
      detail: rangeLabel(datesOf(value)),
    })),
    {
      value: 'custom',
      label: t('attendance.period.custom'),
      detail: t('attendance.period.customDetail', { days: LIMITS.reportDays }),
    },
  ];
  function finish(next: Period) {
    setStep(null);
    choose(next);
  }
  return (
    <>
      <FilterChip
        dropdown
        selected
        label={t(`attendance.period.${chosen}`)}
        onPress={() => setStep('presets')}
      />
      {/* One sheet for both steps: iOS cannot open a modal while another is closing. */}
      <Sheet
        visible={step !== null}
        title={t(step === 'custom' ? 'attendance.period.custom' : 'attendance.period.title')}
        onClose={() => setStep(null)}
      >
        {step === 'custom' ? (
          <CustomRange initial={range} today={today} onApply={finish} />
        ) : (
          <OptionList
            options={options}
            chosen={[chosen]}
            onPick={(value) => (value === 'custom' ? setStep(value) : finish(value))}
          />
        )}
      </Sheet>
    </>
  );
}
