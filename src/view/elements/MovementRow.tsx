import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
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
import { getBusinessDate } from '../../../domain/isoDate';
import {
  Badge,
  ListRow,
  Text,
  type ColorRole,
  type IconComponent,
  type Tone,
} from '../../design-system';
import { getMovementState, type MovementState } from '../../hooks/account/getMovementState';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../hooks/usePreferences';
import type { Movement, MovementType } from '../../services/api/schema.generated';
import type { Formatters } from '../../shared/formatting/createFormatters';
import { MASKED_AMOUNT } from './maskedAmount';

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

function getTypeName({ type, originalMovementId }: Movement, t: TFunction): string {
  return originalMovementId ? t('movements.reversal') : t(`movements.type.${type}`);
}

function getSubtitle(movement: Movement, t: TFunction, formatters: Formatters): string {
  const { counterpartyName, saleCount, scheduledFor, occurredAt } = movement;
  const details = [
    counterpartyName && getTypeName(movement, t),
    saleCount && t('sales.count', { count: saleCount }),
    scheduledFor
      ? formatters.formatDate(getBusinessDate(new Date(scheduledFor)), 'dayMonth')
      : formatters.formatTime(occurredAt),
  ];
  return details.filter(Boolean).join(' · ');
}

interface MovementRowProps {
  movement: Movement;
  /** Also labels a completed movement. */
  isStatusAlwaysShown?: boolean;
}

function StatusBadge({ movement, isStatusAlwaysShown }: MovementRowProps): ReactElement | null {
  const { t } = useTranslation();
  const state = getMovementState(movement);

  if (movement.returnMovementId) {
    return <Badge label={t('movements.returned')} tone="neutral" />;
  }
  if (state === 'completed' && !isStatusAlwaysShown) {
    return null;
  }
  return <Badge label={t(`movements.status.${state}`)} tone={STATE_TONES[state]} />;
}

export function MovementRow({ movement, isStatusAlwaysShown }: MovementRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { isBalanceMasked } = usePreferences().preferences;
  const navigation = useNavigation();
  const { id: movementId, settlementId, amountCents } = movement;

  function openDetails(): void {
    if (settlementId) {
      navigation.navigate('Settlement', { settlementId });
    } else {
      navigation.navigate('MovementReceipt', { movementId });
    }
  }

  return (
    <ListRow
      icon={movement.originalMovementId ? Undo2 : TYPE_ICONS[movement.type]}
      title={movement.counterpartyName ?? getTypeName(movement, t)}
      subtitle={getSubtitle(movement, t, formatters)}
      numberOfLines={1}
      trailing={
        <>
          <Text variant="rowTitle" color={getAmountColor(movement)}>
            {isBalanceMasked ? MASKED_AMOUNT : formatters.formatSignedMoney(amountCents)}
          </Text>
          <StatusBadge movement={movement} isStatusAlwaysShown={isStatusAlwaysShown} />
        </>
      }
      onPress={openDetails}
    />
  );
}
