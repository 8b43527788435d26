import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../design-system';
import { useDueDateFormatter } from '../../../hooks/sales/useDueDateFormatter';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePreferences } from '../../../hooks/usePreferences';
import type { Receivables } from '../../../services/api/schema.generated';
import { MASKED_AMOUNT } from '../../elements/maskedAmount';

function useReceivablesText(receivables: Receivables | undefined): {
  title: string;
  subtitle: string;
} {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatDueDate = useDueDateFormatter();
  const { isBalanceMasked } = usePreferences().preferences;
  const formatAmount = isBalanceMasked ? () => MASKED_AMOUNT : formatMoney;
  const [next, ...later] = receivables?.items ?? [];

  if (!receivables || !next) {
    return {
      title: t(receivables ? 'receivables.none' : 'receivables.title'),
      subtitle: t('receivables.seePast'),
    };
  }
  const when = formatDueDate(next.settlementDate);
  return {
    title: t('receivables.amount', { amount: formatAmount(receivables.netCents) }),
    subtitle:
      later.length === 0
        ? t('receivables.arrives', { when })
        : t('receivables.partArrives', { when, amount: formatAmount(next.netCents) }),
  };
}

/** `receivables` is undefined while it is unknown. */
export function ReceivablesRow({
  receivables,
}: {
  receivables: Receivables | undefined;
}): ReactElement {
  const navigation = useNavigation();
  const text = useReceivablesText(receivables);

  return (
    <ListCard>
      <ListRow
        {...text}
        icon={CalendarClock}
        numberOfLines={2}
        hasChevron
        onPress={() => navigation.navigate('Receivables')}
      />
    </ListCard>
  );
}
