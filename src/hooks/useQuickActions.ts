import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Barcode from 'lucide-react-native/icons/barcode';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import type { Action, IconComponent } from '../design-system';
import { useIsOffline } from './useIsOffline';

type QuickActions = Record<
  'charge' | 'pix' | 'payBill' | 'transfer',
  Action & { icon: IconComponent }
>;

/** The entry points of the money flows, all disabled while offline. */
export function useQuickActions(): QuickActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = useIsOffline();

  return {
    charge: {
      label: t('home.actions.charge'),
      icon: HandCoins,
      isDisabled,
      onPress: () => navigation.navigate('ChargeMethod'),
    },
    pix: {
      label: t('home.actions.pix'),
      icon: QrCode,
      isDisabled,
      onPress: () => navigation.navigate('PixRecipient'),
    },
    payBill: {
      label: t('bills.title'),
      icon: Barcode,
      isDisabled,
      onPress: () => navigation.navigate('BillCode'),
    },
    transfer: {
      label: t('outgoing.transfer.title'),
      icon: ArrowLeftRight,
      isDisabled,
      onPress: () => navigation.navigate('TransferMethod'),
    },
  };
}
