import { errorSchema } from '@field-team-tracker/core/contract';
import { SECOND } from '@field-team-tracker/core/time';

const TIMEOUT = 30 * SECOND;

/** A call that failed, with a message for the person who made it. `status` is null when no answer came. */
export class CallError extends Error {
  override name = 'CallError';

  constructor(
    message: string,
    readonly status: number | null,
  ) {
    super(message);
  }
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Gives a JSON answer parsed, and any other as text. */
export type Call = <Answer = unknown>(method: Method, path: string, body?: unknown) => Promise<Answer>;

async function readAnswer(response: Response) {
  return response.headers.get('content-type')?.includes('json') ? response.json() : response.text();
}

function refusal(serverUrl: string, status: number, answer: unknown) {
  const error = errorSchema.safeParse(answer).data;
  if (!error) return new CallError(`${serverUrl} answered ${status}, and not as this API does.`, status);
  const details = Object.entries(error.fields ?? {})
    .filter(([, message]) => message !== error.message)
    .map(([field, message]) => ` ${field}: ${message}`);
  return new CallError(error.message + details.join(''), status);
}

export function connect(serverUrl: string, token?: string): Call {
  return async <Answer>(method: Method, path: string, body?: unknown) => {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT),
    }).catch((error: Error) => {
      const reason = error.cause instanceof Error ? error.cause.message : error.message;
      throw new CallError(
        `Cannot reach ${serverUrl}${reason && ` (${reason})`}. Is the server running?`,
        null,
      );
    });
    const answer = await readAnswer(response);
    if (!response.ok) throw refusal(serverUrl, response.status, answer);
    return answer as Answer;
  };
}
