import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { MAX_INSTALLMENTS } from '../../../../domain/chargeLimits';
import { Chip, Column, ListCard, ListRow, Row, Sheet, SwitchRow } from '../../../design-system';
import type { SettingsSectionProps } from './MethodSwitches';

const INSTALLMENT_COUNTS = Array.from({ length: MAX_INSTALLMENTS }, (_, index) => index + 1);

const GridCell = styled(Column)`
  width: 25%;
`;

export function ChargeDefaults({
  pricing: { settings },
  isDisabled,
  onChange,
}: SettingsSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectMaximum(maxInstallments: number): void {
    setIsSheetOpen(false);
    onChange({ maxInstallments });
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('charge.amount.passThrough')}
          subtitle={t('paymentSettings.passThroughHint')}
          value={settings.feePassThroughDefault}
          isDisabled={isDisabled}
          onChange={feePassThroughDefault => onChange({ feePassThroughDefault })}
        />
        <ListRow
          title={t('paymentSettings.maxInstallments')}
          subtitle={t('paymentSettings.installmentLimit', { count: settings.maxInstallments })}
          hasChevron
          isDisabled={isDisabled}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <Sheet
        isOpen={isSheetOpen}
        title={t('paymentSettings.maxInstallments')}
        subtitle={t('paymentSettings.maxInstallmentsHint')}
        closeLabel={t('common.close')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Row wrap>
          {INSTALLMENT_COUNTS.map(count => (
            <GridCell key={count} padding="xs">
              <Chip
                label={`${count}x`}
                isSelected={count === settings.maxInstallments}
                onPress={() => selectMaximum(count)}
              />
            </GridCell>
          ))}
        </Row>
      </Sheet>
    </>
  );
}
