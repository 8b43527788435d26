import { z } from 'zod';
import { removeInvisibleCharacters } from '../../../domain/pastedText';
import { ApiError, errorCodeSchema } from './ApiError';

/** A single line of user text. Pasted line breaks and repeated spaces become one space. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => removeInvisibleCharacters(text).normalize().replace(/\s+/g, ' ').trim())
    .max(maxLength)
    .refine(text => !/[\p{Cc}\p{Cs}]/u.test(text), 'must not contain control characters');
}

export const isoDateSchema = z.iso
  .date()
  .refine(date => date >= '1800-01-01' && date < '3000-01-01', 'year must be from 1800 to 2999');

/** Parses request input. An issue whose message is an error code gives its field that code. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues.map(({ path, message }) => ({
    field: path.join('.'),
    message,
  }));
  throw new ApiError(
    'validation_failed',
    issues.map(({ field, message }) => `${field || 'body'}: ${message}`).join('; '),
    {
      fieldErrors: issues.map(({ field, message }) => ({
        field,
        code: errorCodeSchema.catch('invalid_value').parse(message),
      })),
    },
  );
}
