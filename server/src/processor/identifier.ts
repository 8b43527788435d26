import { z } from 'zod';

/** An ID, code or key that the processor sends and Tilim stores unchanged. */
export const identifierSchema = z
  .string()
  .max(255)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'must not contain control characters');
