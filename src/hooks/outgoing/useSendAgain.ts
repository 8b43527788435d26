import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../../design-system';
import type { Movement } from '../../services/api/schema.generated';
import { lookUpKnownPixKey, toPixDraft } from '../pix/usePixLookup';
import { toTedDraft } from '../ted/toTedDraft';
import type { OutgoingDraft } from './outgoingPayment';
import { useLookup, type Lookup } from './useLookup';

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

/** Opens the amount screen with the recipient and amount of a movement that `isRepeatable`. */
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
