import { z } from 'zod';

const sessionSchema = z
  .object({
    id: z.uuid(),
    deviceName: z.string().nullable(),
    isCurrent: z.boolean(),
    createdAt: z.date(),
    lastActiveAt: z.date(),
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const sessionListSchema = z
  .object({ items: z.array(sessionSchema) })
  .meta({ id: 'SessionList' });
