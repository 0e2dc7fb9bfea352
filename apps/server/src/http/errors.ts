/** A refusal whose message can be shown to a person. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { fields?: Record<string, string>; retryAfterS?: number } = {},
  ) {
    super(message);
  }
}

export const signedOut = () => new ApiError(401, 'signed_out', 'Sign in again.');

export const notPaired = () => new ApiError(401, 'not_paired', 'Pair this phone again.');

export const ownersOnly = () => new ApiError(403, 'owners_only', 'Only an owner can do this.');

export const foreignRecord = () => new ApiError(403, 'foreign_record', 'This belongs to another company.');

export const notFound = (noun: string) => new ApiError(404, 'not_found', `This ${noun} does not exist.`);

/** Bad input that no single field is to blame for. */
export const refused = (code: string, message: string) => new ApiError(422, code, message);

export const invalid = (field: string, message: string) =>
  new ApiError(422, 'invalid', message, { fields: { [field]: message } });

export const busy = () =>
  new ApiError(503, 'busy', 'The server is busy. Try again shortly.', { retryAfterS: 2 });
