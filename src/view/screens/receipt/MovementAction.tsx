import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../design-system';
import { getMovementState } from '../../../hooks/account/getMovementState';
import { isRepeatable, isReturnable } from '../../../hooks/account/movementActions';
import { useSendAgain } from '../../../hooks/outgoing/useSendAgain';
import { useStartPixReturn } from '../../../hooks/pix/useStartPixReturn';
import type { Movement } from '../../../services/api/schema.generated';
import { OnlineButton } from '../../elements/OnlineButton';
import { CancelTedButton } from './CancelTedButton';

/** What can be done with a movement besides sharing it. There is at most one such action. */
export function MovementAction({ movement }: { movement: Movement }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendAgain = useSendAgain();
  const startPixReturn = useStartPixReturn();

  if (getMovementState(movement) === 'scheduled') {
    return <CancelTedButton movement={movement} />;
  }
  if (movement.returnMovementId) {
    const pushReceipt = StackActions.push('MovementReceipt', {
      movementId: movement.returnMovementId,
    });
    return (
      <Button
        variant="text"
        label={t('receipt.viewReturn')}
        onPress={() => navigation.dispatch(pushReceipt)}
      />
    );
  }
  if (isReturnable(movement)) {
    return (
      <OnlineButton
        variant="danger"
        label={t('receipt.returnPix')}
        onPress={() => startPixReturn(movement)}
      />
    );
  }
  if (isRepeatable(movement)) {
    return (
      <OnlineButton
        variant="text"
        label={t('movements.sendAgain')}
        isLoading={sendAgain.isPending}
        onPress={() => sendAgain.run(movement)}
      />
    );
  }
  return null;
}
