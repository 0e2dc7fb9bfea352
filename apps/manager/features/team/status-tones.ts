import type { Status } from '@field-team-tracker/core/contract';
import type { Tone } from '@/theme';

export const STATUS_TONES = {
  not_started: 'warning',
  moving: 'success',
  stationary: 'info',
  offline: 'danger',
  ended: 'neutral',
} as const satisfies Record<Status, Tone>;
