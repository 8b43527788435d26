import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { ListRow, type IconComponent } from '../../design-system';
import type { Recipient } from '../../hooks/outgoing/outgoingPayment';
import { formatTaxId } from '../../shared/formatting/identifiers';

interface RecipientRowProps {
  recipient: Recipient;
  icon?: IconComponent;
  numberOfLines?: number;
  onPress?: () => void;
}

export function RecipientRow({
  recipient,
  icon = User,
  numberOfLines,
  onPress,
}: RecipientRowProps): ReactElement {
  const { name, taxId, bankName } = recipient;
  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={[taxId && formatTaxId(taxId), bankName].filter(Boolean).join(' · ')}
      numberOfLines={numberOfLines}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
