import type { TFunction } from 'i18next';
import { z } from 'zod';
import { MAX_CARD_MACHINE_NAME_LENGTH, PAIRING_CODE_LENGTH } from '../../../../domain/chargeLimits';
import { normalizePastedText, removeSeparators } from '../../../../domain/pastedText';
import type {
  PairCardMachineRequest,
  RenameCardMachineRequest,
} from '../../../services/api/schema.generated';

const PAIRING_CODE_PATTERN = new RegExp(`^\\d{${PAIRING_CODE_LENGTH}}$`);

function createNameSchema(t: TFunction): z.ZodString {
  const maxLength = MAX_CARD_MACHINE_NAME_LENGTH;
  return z
    .string()
    .overwrite(normalizePastedText)
    .min(1, t('cardMachine.name.missing'))
    .max(maxLength, t('cardMachine.name.tooLong', { maxLength }));
}

export function createRenameSchema(
  t: TFunction,
): z.ZodType<RenameCardMachineRequest, RenameCardMachineRequest> {
  return z.object({ name: createNameSchema(t) });
}

export function createPairingSchema(
  t: TFunction,
): z.ZodType<PairCardMachineRequest, PairCardMachineRequest> {
  return z.object({
    pairingCode: z
      .string()
      .overwrite(removeSeparators)
      .regex(PAIRING_CODE_PATTERN, t('cardMachine.pair.invalidCode')),
    name: createNameSchema(t),
  });
}
