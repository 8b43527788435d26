import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Barcode from 'lucide-react-native/icons/barcode';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  ListRow,
  Text,
  type ColorRole,
  type IconComponent,
  type Tone,
} from '../../design-system';
import { useFormatters } from '../../hooks/useFormatters';
import type { Movement, MovementType } from '../../services/api/schema.generated';
import { getMovementState, type MovementState } from '../../hooks/account/getMovementState';

const TYPE_ICONS: Record<MovementType, IconComponent> = {
  pix_in: ArrowDownLeft,
  pix_out: ArrowUpRight,
  ted_out: Landmark,
  p2p_in: ArrowLeftRight,
  p2p_out: ArrowLeftRight,
  bill: Barcode,
  sale_settlement: Store,
  fee: Percent,
  refund: Undo2,
};

const STATE_TONES: Record<MovementState, Tone> = {
  pending: 'warning',
  scheduled: 'warning',
  completed: 'success',
  failed: 'error',
  reversed: 'neutral',
  canceled: 'neutral',
};

function getAmountColor({ status, amountCents }: Movement): ColorRole {
  if (status === 'failed' || status === 'canceled') {
    return 'placeholder';
  }
  return amountCents > 0 ? 'success' : 'text';
}

export function MovementRow({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const { formatSignedMoney, formatTime } = useFormatters();
  const navigation = useNavigation();
  const { counterpartyName, saleCount } = movement;
  const typeName = t(`movements.type.${movement.type}`);
  const state = getMovementState(movement);
  const details = [
    formatTime(movement.occurredAt),
    counterpartyName && typeName,
    saleCount && t('sales.count', { count: saleCount }),
  ];

  return (
    <ListRow
      icon={TYPE_ICONS[movement.type]}
      title={counterpartyName ?? typeName}
      subtitle={details.filter(Boolean).join(' · ')}
      numberOfLines={1}
      trailing={
        <>
          <Text variant="rowTitle" color={getAmountColor(movement)}>
            {formatSignedMoney(movement.amountCents)}
          </Text>
          {state !== 'completed' && (
            <Badge label={t(`movements.status.${state}`)} tone={STATE_TONES[state]} />
          )}
        </>
      }
      onPress={() => navigation.navigate('MovementReceipt', { movementId: movement.id })}
    />
  );
}
