import type { Session } from '@field-team-tracker/core/contract';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { http, signIn, useSubmit } from '@/api';

/** Submits a form to a route that answers with a session, and signs in with it. */
export const useEntry = <Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  path: string,
) => useSubmit(form, async (values) => signIn((await http.post<Session>(path, values)).data));
