import { z } from 'zod';

/** Text from another bank. It is cleaned instead of refused, because the money has moved anyway. */
export const externalTextSchema = z
  .string()
  .overwrite(text => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim());

/** A person or company with an account at another bank. */
export const accountHolderSchema = z.object({
  name: externalTextSchema,
  taxId: externalTextSchema,
  bankName: externalTextSchema,
});
export type AccountHolder = z.infer<typeof accountHolderSchema>;
