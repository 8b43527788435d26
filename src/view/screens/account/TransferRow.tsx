import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Chip, Row, SIZES, SPACING, Spinner, useIsLargeText } from '../../../design-system';
import { isRepeatable } from '../../../hooks/account/movementActions';
import { useSendAgain } from '../../../hooks/outgoing/useSendAgain';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Movement } from '../../../services/api/schema.generated';
import { MovementRow } from '../../elements/MovementRow';

/** The width of a row's icon and gap, so that the action starts under the name. */
const TITLE_OFFSET = SIZES.iconTile + SPACING.md;

const ActionRow = styled(Row)`
  padding-bottom: ${SPACING.md}px;
`;

function SendAgainAction({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const sendAgain = useSendAgain();
  // With large text the row has no icon.
  const paddingLeft = useIsLargeText() ? 0 : TITLE_OFFSET;

  return (
    <ActionRow gap="md" style={{ paddingLeft }}>
      <Chip
        icon={RotateCw}
        label={t('movements.sendAgain')}
        isDisabled={isOffline || sendAgain.isPending}
        onPress={() => sendAgain.run(movement)}
      />
      {sendAgain.isPending && <Spinner label={t('common.loading')} />}
    </ActionRow>
  );
}

export function TransferRow({ movement }: { movement: Movement }): ReactElement {
  return (
    <>
      <MovementRow movement={movement} isStatusAlwaysShown />
      {/* The list recycles rows, and the key keeps a pending lookup with its own movement. */}
      {isRepeatable(movement) && <SendAgainAction key={movement.id} movement={movement} />}
    </>
  );
}
