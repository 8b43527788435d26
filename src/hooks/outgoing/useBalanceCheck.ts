import { useIsFocused } from '@react-navigation/native';
import { useAccount } from '../account/useAccount';

interface BalanceCheck {
  availableCents: number | undefined;
  /** False while the balance is unknown. The server checks it again in any case. */
  isInsufficient: boolean;
}

export function useBalanceCheck(amountCents: number): BalanceCheck {
  const availableCents = useAccount().data?.availableCents;
  // A sent payment lowers the balance while its review screen is still animating out.
  const isFocused = useIsFocused();
  return {
    availableCents,
    isInsufficient: isFocused && availableCents !== undefined && amountCents > availableCents,
  };
}
