import { errorSchema } from '@field-team-tracker/core/contract';
import type { AxiosError } from 'axios';
import { t } from '@/i18n';
import { parseJson } from './storage';

/** What a proxy answers for a server that is down, and the server for a database that is. */
const UNAVAILABLE = [502, 503, 504];

/** Every failed call throws this. Its message can be shown as it is. */
export class ApiError extends Error {
  constructor(
    message: string,
    /** Null when no answer came. */
    readonly status: number | null,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  get unreachable() {
    return this.status === null || UNAVAILABLE.includes(this.status);
  }

  /** The same call may yet succeed. */
  get temporary() {
    return this.status === null || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}

/** Something else answered in the server's place, such as a hotel's Wi-Fi or a misrouted proxy. */
export class ForeignAnswer extends ApiError {
  constructor() {
    super(t('connection.errors.needed'), null);
  }
}

export function toApiError({ response, config }: AxiosError): ApiError {
  if (!response) return new ApiError(t('connection.errors.needed'), null);
  // A refused download brings its reason as bytes.
  const body =
    config?.responseType === 'arraybuffer'
      ? parseJson(errorSchema, new TextDecoder().decode(response.data as ArrayBuffer))
      : errorSchema.safeParse(response.data).data;
  const { status } = response;
  if (body) return new ApiError(body.message, status, body.fields);
  if (UNAVAILABLE.includes(status)) return new ApiError(t('connection.errors.needed'), status);
  // Only the server's own word may refuse an edit, hide a record or end a session.
  return status === 413 ? new ApiError(t('connection.errors.tooLarge'), status) : new ForeignAnswer();
}

/** The server says that the record does not exist, or is not this member's to see. */
export const meansGone = (error: unknown) =>
  error instanceof ApiError && (error.status === 403 || error.status === 404);

export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : t('connection.errors.unexpected');
