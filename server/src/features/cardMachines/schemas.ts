import { z } from 'zod';
import { MAX_CARD_MACHINE_NAME_LENGTH, PAIRING_CODE_LENGTH } from '../../../../domain/chargeLimits';
import { removeSeparators } from '../../../../domain/pastedText';
import { createTextSchema } from '../../http/validation';

const nameSchema = createTextSchema(MAX_CARD_MACHINE_NAME_LENGTH).min(1);

export const cardMachineParamsSchema = z.object({ cardMachineId: z.uuid() });

export const cardMachineSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    model: z.string(),
    serialNumber: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'CardMachine' });
export type CardMachine = z.infer<typeof cardMachineSchema>;

export const pairCardMachineRequestSchema = z
  .object({
    pairingCode: z
      .string()
      .overwrite(removeSeparators)
      .regex(new RegExp(`^\\d{${PAIRING_CODE_LENGTH}}$`), 'invalid_pairing_code'),
    name: nameSchema,
  })
  .meta({ id: 'PairCardMachineRequest' });
export type PairCardMachineRequest = z.infer<typeof pairCardMachineRequestSchema>;

export const renameCardMachineRequestSchema = z
  .object({ name: nameSchema })
  .meta({ id: 'RenameCardMachineRequest' });
