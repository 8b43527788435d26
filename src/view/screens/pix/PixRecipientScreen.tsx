import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile, Card, Row, Screen, TextField } from '../../../design-system';
import { useLookupField } from '../../../hooks/outgoing/useLookupField';
import { usePixLookup } from '../../../hooks/pix/usePixLookup';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { OnlineButton } from '../../elements/OnlineButton';
import { PasteButton } from '../../elements/PasteButton';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { PixRecipientSheet } from './PixRecipientSheet';
import { RecentPixRecipients } from './RecentPixRecipients';

function PixActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <Row gap="sm">
      <ActionTile
        icon={ScanQrCode}
        label={t('pix.scan.title')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('PixScanner')}
      />
      <ActionTile
        icon={ArrowDownLeft}
        label={t('pix.receive')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('PixReceive')}
      />
      <ActionTile
        icon={KeyRound}
        label={t('pixKeys.title')}
        onPress={() => navigation.navigate('PixKeys')}
      />
    </Row>
  );
}

export function PixRecipientScreen(): ReactElement {
  const { t } = useTranslation();
  const pixLookup = usePixLookup();
  const field = useLookupField(pixLookup, t('pix.missingKey'));

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('pix.title')} subtitle={t('pix.subtitle')} />}
      footer={
        <OnlineButton
          label={t('common.continue')}
          isLoading={pixLookup.isPending}
          onPress={field.submitValue}
        />
      }
    >
      <Card>
        <TextField
          {...field.inputProps}
          label={t('pix.keyOrCode')}
          placeholder={t('pix.keyPlaceholder')}
          hint={t('pix.keyHint')}
          trailing={<PasteButton onPaste={field.submitText} />}
          inputMode="email"
          autoCapitalize="none"
        />
      </Card>
      <PixActions />
      <RecentPixRecipients />
      <PixRecipientSheet pixLookup={pixLookup} />
    </Screen>
  );
}
