import { useFormatters } from './useFormatters';

const UNKNOWN_AMOUNT = '—';

type QueryAmountFormatter = (
  query: { isPending: boolean },
  amountCents: number | undefined,
) => string | undefined;

/** Formats an amount of a query: `undefined` while it loads, and a dash, never zero, if unknown. */
export function useQueryAmountFormatter(): QueryAmountFormatter {
  const { formatMoney } = useFormatters();

  return (query, amountCents) => {
    if (query.isPending) {
      return undefined;
    }
    return amountCents === undefined ? UNKNOWN_AMOUNT : formatMoney(amountCents);
  };
}
