import type { ReactNode } from 'react';

export interface DateInputProps {
  /** A date is 'YYYY-MM-DD' and a time is 'HH:mm'. Neither has a zone. */
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
  /** Bounds, for dates. */
  min?: string;
  max?: string;
  disabled?: boolean;
  /** Shown in place of the value; pressing it opens the picker. */
  children?: ReactNode;
}
