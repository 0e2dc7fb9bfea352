import type { Employee } from '@field-team-tracker/core/contract';
import { StatusPill } from '@/components';
import { t } from '@/i18n';

const TONES = { paired: 'success', unpaired: 'warning', deactivated: 'neutral' } as const;

export type PairingState = keyof typeof TONES;

export function stateOf({ active, paired }: Employee): PairingState {
  if (!active) return 'deactivated';
  return paired ? 'paired' : 'unpaired';
}

export function StatePill({ employee }: { employee: Employee }) {
  const state = stateOf(employee);
  return <StatusPill label={t(`employees.states.${state}`)} tone={TONES[state]} />;
}
