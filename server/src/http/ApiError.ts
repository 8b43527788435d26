import { z } from 'zod';
import { ERROR_CODES, type ErrorCode } from './errorCodes';

export const errorCodeSchema = z.enum(ERROR_CODES).meta({ id: 'ErrorCode' });

const problemDetailsSchema = z.object({
  fieldErrors: z.array(z.object({ field: z.string(), code: errorCodeSchema })).optional(),
  remainingAttempts: z.int().optional(),
  lockedUntil: z.date().optional(),
  retryAfterSeconds: z.int().optional(),
  blockers: z.array(z.string()).optional().describe('Everything that prevents a deletion.'),
  isAccountDeleted: z.boolean().optional().describe('True when a deletion ended the session.'),
});

export const problemSchema = problemDetailsSchema
  .extend({ title: z.string(), status: z.int(), code: errorCodeSchema, detail: z.string() })
  .meta({ id: 'Problem' });

/** A refusal that the client is told about. `message` is sent too, so it never quotes a secret. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: z.infer<typeof problemDetailsSchema> = {},
  ) {
    super(message);
  }
}

/** Returns an error that a form shows beside `field`, a dotted path in the request. */
export function createFieldError(field: string, code: ErrorCode): ApiError {
  return new ApiError(code, `${field} was refused: ${code}`, { fieldErrors: [{ field, code }] });
}

export function requireFound<Resource>(
  resource: Resource | undefined,
  resourceName: string,
): Resource {
  if (resource === undefined) {
    throw new ApiError('not_found', `${resourceName} was not found`);
  }
  return resource;
}
