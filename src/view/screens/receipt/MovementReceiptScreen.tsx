import type { StaticScreenProps } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Banner, Screen } from '../../../design-system';
import { getMovementState } from '../../../hooks/account/getMovementState';
import { useMovement } from '../../../hooks/account/useMovement';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { useFormatters } from '../../../hooks/useFormatters';
import { useResultVibration } from '../../../hooks/useResultVibration';
import { BackToHomeButton } from '../../elements/BackToHomeButton';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { PlaceholderScreen } from '../../elements/PlaceholderScreen';
import { ReceiptCard } from '../../elements/ReceiptCard';
import { ReceiptSkeleton } from '../../elements/ReceiptSkeleton';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { ShareReceiptButton } from '../../elements/ShareReceiptButton';
import { buildMovementReceipt } from './buildMovementReceipt';
import { CancelTedButton } from './CancelTedButton';
import { MovementAction } from './MovementAction';

type MovementReceiptScreenProps = StaticScreenProps<{
  movementId: string;
  /** True at the end of a payment, and absent when the receipt is opened from a list. */
  isNewPayment?: boolean;
}>;

export function MovementReceiptScreen({ route }: MovementReceiptScreenProps): ReactElement {
  const { movementId, isNewPayment = false } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const merchant = useMerchant();
  const query = useMovement(movementId);
  const movement = query.data;
  const cardRef = useRef<View>(null);
  const receipt = movement && buildMovementReceipt(movement, merchant, t, formatters);
  const header = <ScreenHeader title={t('receipt.title')} />;
  useResultVibration(isNewPayment ? receipt?.status : undefined);

  if (!movement || !receipt) {
    return (
      <PlaceholderScreen header={header} query={query}>
        <ReceiptSkeleton />
      </PlaceholderScreen>
    );
  }

  const state = getMovementState(movement);
  return (
    <Screen
      width="form"
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      header={isNewPayment ? undefined : header}
      footer={
        <>
          <ShareReceiptButton
            receipt={receipt}
            cardRef={cardRef}
            variant={state === 'completed' ? 'primary' : 'outline'}
          />
          {isNewPayment ? (
            <BackToHomeButton variant={state === 'completed' ? 'text' : 'primary'} />
          ) : (
            <MovementAction movement={movement} />
          )}
        </>
      }
    >
      {state !== 'completed' && (
        <Banner tone="accent" icon={Wallet} title={t(`receipt.notes.${state}`)} />
      )}
      <ReceiptCard ref={cardRef} receipt={receipt} />
      {isNewPayment && state === 'scheduled' && <CancelTedButton movement={movement} />}
    </Screen>
  );
}
