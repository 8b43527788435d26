import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../../design-system';
import type { Movement } from '../../services/api/schema.generated';
import { lookUpKnownPixKey, toPixDraft } from '../pix/usePixLookup';
import { toTedDraft } from '../ted/toTedDraft';
import type { OutgoingDraft } from './outgoingPayment';
import { useLookup, type Lookup } from './useLookup';

/** A bill, a Pix return and a single-use Pix code can be paid only once. */
export function canSendAgain({ amountCents, destination }: Movement): boolean {
  if (amountCents > 0 || !destination) {
    return false;
  }
  if (destination.kind === 'pix') {
    return !destination.isSingleUse;
  }
  return destination.kind === 'ted' || destination.kind === 'p2p';
}

async function buildRepeatDraft(movement: Movement): Promise<OutgoingDraft> {
  const { destination, counterpartyName, counterpartyDoc, counterpartyBank } = movement;
  switch (destination?.kind) {
    case 'pix':
      // A key can change owner, so the user confirms its current one.
      return toPixDraft(await lookUpKnownPixKey(destination.pixKey));
    case 'ted':
      return toTedDraft(destination, counterpartyBank);
    case 'p2p':
      return {
        target: { type: 'p2p', accountId: destination.accountId },
        recipient: {
          name: counterpartyName ?? '',
          taxId: counterpartyDoc,
          bankName: counterpartyBank,
        },
      };
    default:
      throw new RangeError(
        `destination.kind must be pix, ted or p2p, received ${destination?.kind}`,
      );
  }
}

/** Opens the amount screen with the recipient and amount of a movement that `canSendAgain`. */
export function useSendAgain(): Lookup<Movement, OutgoingDraft> {
  const navigation = useNavigation();
  const lookup = useLookup(buildRepeatDraft, (draft, movement) =>
    navigation.navigate('OutgoingAmount', { draft, initialAmountCents: -movement.amountCents }),
  );
  const { errorMessage } = lookup;

  useEffect(() => {
    if (errorMessage) {
      showToast(errorMessage);
    }
  }, [errorMessage]);

  return lookup;
}
