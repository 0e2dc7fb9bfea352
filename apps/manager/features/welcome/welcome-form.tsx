import type { ReactNode } from 'react';
import { Button, InfoStrip, Screen } from '@/components';

interface WelcomeFormProps {
  title: string;
  subline: string;
  logo?: ReactNode;
  submitLabel: string;
  /** What `useSubmit` returns. */
  submission: { submit: () => void; submitting: boolean; formError?: string };
  below?: ReactNode;
  children: ReactNode;
}

/** The frame of every signed-out form: a heading, the fields, what went wrong, and the button. */
export function WelcomeForm({ submitLabel, submission, below, children, ...heading }: WelcomeFormProps) {
  return (
    <Screen variant="form" header="none" {...heading}>
      {children}
      {submission.formError ? <InfoStrip tone="danger" text={submission.formError} /> : null}
      <Button label={submitLabel} loading={submission.submitting} onPress={submission.submit} />
      {below}
    </Screen>
  );
}
