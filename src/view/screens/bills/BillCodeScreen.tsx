import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Note, Screen, TextField } from '../../../design-system';
import { useBillLookup } from '../../../hooks/bills/useBillLookup';
import { useLookupField } from '../../../hooks/outgoing/useLookupField';
import { OnlineButton } from '../../elements/OnlineButton';
import { PasteButton } from '../../elements/PasteButton';
import { ScreenHeader } from '../../elements/ScreenHeader';
import {
  countBillLineDigits,
  formatBillLine,
  isBillLineComplete,
  wrapBillLine,
} from './billLineInput';
import { ScanBarcodeCard } from './ScanBarcodeCard';

const BILL_BLOCKS_PER_ROW = 1;

export function BillCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const billLookup = useBillLookup();
  const { inputProps, submitText, submitValue } = useLookupField(
    billLookup,
    t('bills.missingLine'),
  );
  const progress = countBillLineDigits(inputProps.value);

  function changeLine(text: string): void {
    const line = formatBillLine(text);
    if (isBillLineComplete(line) && line !== inputProps.value) {
      submitText(line);
    } else {
      inputProps.onChangeText(line);
    }
  }

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('bills.title')} subtitle={t('bills.subtitle')} />}
      footer={
        <OnlineButton
          label={t('common.continue')}
          isLoading={billLookup.isPending}
          onPress={submitValue}
        />
      }
    >
      <ScanBarcodeCard />
      <Card>
        <TextField
          {...inputProps}
          value={wrapBillLine(inputProps.value, BILL_BLOCKS_PER_ROW)}
          onChangeText={changeLine}
          label={t('bills.line')}
          placeholder={t('bills.linePlaceholder')}
          hint={progress.digitCount > 0 ? t('bills.lineProgress', progress) : t('bills.lineHint')}
          trailing={<PasteButton onPaste={text => submitText(formatBillLine(text))} />}
          inputMode="numeric"
          inputAccessoryViewButtonLabel={t('common.continue')}
          multiline
          numberOfLines={4}
          textAlignVertical="top"
          submitBehavior="blurAndSubmit"
        />
      </Card>
      <Note icon={ShieldCheck} align="center">
        {t('bills.confirmationNote')}
      </Note>
    </Screen>
  );
}
