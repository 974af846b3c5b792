import { z } from 'zod';

export const apiErrorSchema = z
  .object({
    statusCode: z.int(),
    code: z.string(),
    message: z.string(),
    serverTime: z.iso.datetime(),
    issues: z.array(z.object({ field: z.string(), code: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'ApiError' });

/** A failure that is reported to the client. Clients switch on `code`; `details` join the reply body. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    const { statusCode, code, message, details } = this;
    return { statusCode, code, message, serverTime: new Date().toISOString(), ...details };
  }
}

/** Converts zod issues into a 400 that names every invalid field. */
export function createValidationError(zodIssues) {
  const issues = zodIssues.map((issue) => ({
    field: issue.path.join('.') || 'body',
    code: issue.params?.code ?? 'invalidValue',
    message: issue.message,
  }));
  const [{ field, message }] = issues;
  return new ApiError(400, 'invalidRequest', `Invalid ${field}: ${message}`, { issues });
}
