import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { ListRow } from '../../design-system';
import type { Recipient } from '../../hooks/outgoing/outgoingPayment';
import { formatTaxId } from '../../shared/formatting/identifiers';

interface RecipientRowProps {
  recipient: Recipient;
  onPress?: () => void;
}

export function RecipientRow({ recipient, onPress }: RecipientRowProps): ReactElement {
  const { name, taxId, bankName } = recipient;
  return (
    <ListRow
      icon={User}
      title={name}
      subtitle={[taxId && formatTaxId(taxId), bankName].filter(Boolean).join(' · ')}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
