import type { ReactElement } from 'react';
import { ActionTile, Column, Row, useIsLargeText } from '../../../design-system';
import { useQuickActions } from '../../../hooks/useQuickActions';

export function QuickActions(): ReactElement {
  const { charge, pix, payBill, transfer } = useQuickActions();
  const isLargeText = useIsLargeText();
  const rows = isLargeText
    ? [
        [charge, pix],
        [payBill, transfer],
      ]
    : [[charge, pix, payBill, transfer]];

  return (
    <Column gap="sm">
      {rows.map((actions, rowIndex) => (
        <Row key={rowIndex} gap="sm">
          {actions.map(action => (
            <ActionTile
              key={action.label}
              {...action}
              isPrimary={action === charge}
              isInline={isLargeText}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
