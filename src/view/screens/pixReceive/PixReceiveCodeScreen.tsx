import type { StaticScreenProps } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Badge,
  Button,
  Card,
  Column,
  CopyField,
  Row,
  Screen,
  showToast,
  Text,
} from '../../../design-system';
import { useAwaitPixPayment } from '../../../hooks/pix/useAwaitPixPayment';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useFormatters } from '../../../hooks/useFormatters';
import type { PixReceiveCode } from '../../../services/api/schema.generated';
import { BackToHomeButton } from '../../elements/BackToHomeButton';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { QrCode } from '../../elements/QrCode';
import { ScreenHeader } from '../../elements/ScreenHeader';

export function PixReceiveCodeScreen({
  route,
}: StaticScreenProps<{ code: PixReceiveCode }>): ReactElement {
  const { pixCode, txid, amountCents } = route.params.code;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { sharing } = useDeviceServices();
  const { tradeName, legalName } = useMerchant();
  const copyText = useCopyText();
  useAwaitPixPayment(txid);

  return (
    <Screen
      width="form"
      banner={<OfflineBanner />}
      header={<ScreenHeader title={t('pixReceive.title')} subtitle={tradeName ?? legalName} />}
      footer={
        <>
          <Button
            label={t('pixReceive.share')}
            icon={Share2}
            // The payer pastes the whole message into a bank app, so it holds only the code.
            onPress={() =>
              sharing.shareText(pixCode).catch(() => showToast(t('pixReceive.shareFailed')))
            }
          />
          <BackToHomeButton />
        </>
      }
    >
      <Card gap="md">
        <Column gap="xs">
          <Row justify="center">
            <Badge label={t('pixReceive.waiting')} tone="warning" />
          </Row>
          <Amount variant={amountCents ? 'amount' : 'title'} align="center">
            {amountCents ? formatMoney(amountCents) : t('pixReceive.openAmount')}
          </Amount>
          <Text variant="secondary" color="textSecondary" align="center">
            {t(amountCents ? 'pixReceive.fixedAmountHint' : 'pixReceive.openAmountHint')}
          </Text>
        </Column>
        <QrCode value={pixCode} />
        <CopyField
          value={pixCode}
          label={t('pixReceive.copy')}
          onCopy={() => copyText(pixCode, t('pixReceive.copied'))}
        />
      </Card>
    </Screen>
  );
}
